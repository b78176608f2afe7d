import { useState } from "react";

import type { Rule } from "../../../Blocking/kinds/kinds";
import type { PickedApps } from "../../../Blocking/rule";
import { useAppDispatch } from "../../../Redux/hooks";
import { pickApps, requestAccess } from "../../../Redux/thunks/permissions";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";

export const useAppPicker = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [status, attempt] = useAttempt();
  const [problem, setProblem] = useState<"pickNeedsAccess" | "pickFailed" | null>(null);

  const pick = (rule: Rule, onPicked: (apps: PickedApps) => void) =>
    attempt(async () => {
      // The picker can stay open for longer than the deadline.
      const onAnswer = (apps: PickedApps | null) => {
        setProblem(null);
        if (apps) onPicked(apps);
      };
      setProblem(null);
      try {
        if (await dispatch(requestAccess())) await dispatch(pickApps(rule, onAnswer));
        else setProblem("pickNeedsAccess");
      } catch {
        setProblem("pickFailed");
      }
    });

  return { pick, isBusy: status === "busy", problem: problem && t(`editor.${problem}`) };
};

/*
Opens the system's app picker, asking for Screen Time access first if need be.
*/
