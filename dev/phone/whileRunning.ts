/** These only tell the app something, and answer at once. */
const READINGS = ["now", "elapsed", "regional", "presence", "newId"];

export const whileRunning = <Service extends object>(service: Service, run: AbortSignal): Service =>
  Object.fromEntries(
    Object.entries(service).map(([name, member]) => [
      name,
      typeof member !== "function" || READINGS.includes(name)
        ? member
        : (...args: unknown[]) => {
            if (run.aborted) return typeof args[0] === "function" ? () => {} : new Promise(() => {});
            const result = member(...args);
            if (typeof result === "function" && typeof args[0] === "function") run.addEventListener("abort", result);
            return result;
          },
    ]),
  ) as Service;

/*
Nothing that a stopped app had under way reaches the phone, and it hears nothing more.
*/
