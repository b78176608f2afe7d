import { useState } from "react";

import type { Rule } from "../../../Blocking/kinds/kinds";
import { useAppDispatch } from "../../../Redux/hooks";
import { pickApps, requestAccess, type PickedApps } from "../../../Redux/thunks/permissions";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";

export const useAppPicker = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const [status, attempt] = useAttempt();
  const [lacksAccess, setLacksAccess] = useState(false);

  const pick = (rule: Rule, onPicked: (apps: PickedApps) => void) =>
    attempt(async () => {
      const hasAccess = await dispatch(requestAccess()).catch(() => false);
      setLacksAccess(!hasAccess);
      const apps = hasAccess && (await dispatch(pickApps(rule)));
      if (apps) onPicked(apps);
    });

  return {
    pick,
    isBusy: status === "busy",
    problem: (status === "failed" && t("editor.pickFailed")) || (lacksAccess && t("editor.pickNeedsAccess")),
  };
};

/*
Opens the system's app picker, asking for Screen Time access first if need be.
*/
