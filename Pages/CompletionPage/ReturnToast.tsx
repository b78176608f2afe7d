import { useEffect } from "react";

import { RETURN_URLS } from "../../Blocking/returnApps";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectIsBlockWaiting } from "../../Redux/selectors/blocks";
import { selectWording } from "../../Redux/selectors/wording";
import type { AppThunk } from "../../Redux/thunks/thunk";
import { showToast, withdrawToast } from "../Components/Ui/Toasts";

const inviteBack =
  (ruleIds: string[]): AppThunk =>
  (_, getState, { device }) => {
    const { t } = selectWording(getState());
    const named = getState().rules.list.find(({ id, returnApp }) => returnApp && ruleIds.includes(id))?.returnApp;
    const message = { topic: "lift", icon: "lock-open-variant-outline", title: t("completion.released") } as const;
    const text = t("completion.switchBack");
    if (!named) return showToast({ ...message, text });

    const app = t(`apps.${named}`);
    const explain = () => showToast({ ...message, title: t("completion.cannotOpen", { app }), text });
    const onPress = () => void device.openUrl(RETURN_URLS[named]).catch(explain);
    showToast({ ...message, action: { label: t("completion.backTo", { app }), onPress } });
  };

const ReturnToast = () => {
  const dispatch = useAppDispatch();
  const release = useAppSelector(({ sync }) => sync.release);
  const isBlocked = useAppSelector(selectIsBlockWaiting);
  useEffect(() => {
    if (release) dispatch(inviteBack(release.ruleIds));
  }, [dispatch, release]);
  useEffect(() => {
    if (isBlocked) withdrawToast("lift");
  }, [isBlocked]);
  return null;
};

export default ReturnToast;

/*
Invites the user back to their app, on whichever screen they are, once the last lift is confirmed, and until
another block begins.
*/
