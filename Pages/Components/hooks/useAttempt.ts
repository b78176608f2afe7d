import { useRef, useState } from "react";

export const useAttempt = () => {
  const [status, setStatus] = useState<"idle" | "busy" | "done" | "failed">("idle");
  const isRunning = useRef(false);
  const attempt = async (work: () => Promise<unknown>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus("busy");
    const [{ status: outcome }] = await Promise.allSettled([work()]);
    isRunning.current = false;
    setStatus(outcome === "fulfilled" ? "done" : "failed");
  };
  return [status, attempt] as const;
};

/*
Runs one piece of work at a time, so that a double tap acts once, and notes whether it rejected.
*/
