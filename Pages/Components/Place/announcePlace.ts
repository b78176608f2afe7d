import { selectWording } from "../../../Redux/selectors/wording";
import type { AppThunk } from "../../../Redux/thunks/thunk";
import { showToast } from "../Ui/Toasts";

export const announcePlace = (): AppThunk => (_, getState) => {
  const { t } = selectWording(getState());
  const { place, method } = getState().settings;
  showToast({ title: t("place.chosen", { city: place?.cityName ?? "" }), text: t(`methods.${method}`) });
};

/*
Confirms a new place together with its method, which may have changed with it.
*/
