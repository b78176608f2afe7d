import { showToast } from "../Ui/Toasts";
import { useServices, useWording } from "./appContext";

/** Gives the press handler that opens a web address. */
export const useLink = () => {
  const { t } = useWording();
  const { device } = useServices();
  return (url: string) => () =>
    device.openUrl(url).catch(() => showToast({ icon: "link-off", title: t("common.linkFailed"), text: url }));
};

/*
Links that leave the app.
*/
