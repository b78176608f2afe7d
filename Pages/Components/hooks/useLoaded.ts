import { useEffect, useState } from "react";

const loaded = new Map<unknown, unknown>();

/** `load` must be the same function at every render. What it gave is at hand at once from then on. */
export const useLoaded = <Value>(load: () => Promise<Value>) => {
  const [, setArrived] = useState<Value>();
  const [failed, setFailed] = useState<{ load: unknown } | null>(null);
  const value = loaded.get(load) as Value | undefined;
  const hasFailed = !value && failed?.load === load;

  useEffect(() => {
    if (value || hasFailed) return;
    load().then(
      (result) => {
        loaded.set(load, result);
        setArrived(() => result);
      },
      () => setFailed({ load }),
    );
  }, [load, value, hasFailed]);

  return { value, hasFailed, retry: () => setFailed(null) };
};

/*
Bundled content that is loaded on first use.
*/
