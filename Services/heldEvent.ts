export const heldEvent = <Value>() => {
  const listeners = new Set<(value: Value) => void>();
  let held: Value[] = [];
  return {
    send: (value: Value): void => {
      held = listeners.size ? [] : [value];
      listeners.forEach((listener) => listener(value));
    },
    listen: (listener: (value: Value) => void) => {
      listeners.add(listener);
      held.splice(0).forEach((value) => listener(value));
      return () => void listeners.delete(listener);
    },
  };
};

/*
An event that can come before the screens are listening. The latest waits for them.
*/
