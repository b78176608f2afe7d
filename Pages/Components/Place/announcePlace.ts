import { selectWording } from "../../../Redux/selectors/wording";
import type { AppThunk } from "../../../Redux/thunks/thunk";
import { offsetMinutesAt } from "../../../Timekeeping/zone";
import { toastOnceStored } from "../Notices/toastOnceStored";

export const announcePlace = (): AppThunk => (dispatch, getState) => {
  const { t } = selectWording(getState());
  const { place, method } = getState().settings;
  const { zone, now } = getState().clock;
  const isInZone = offsetMinutesAt(place?.zone ?? zone, now) === offsetMinutesAt(zone, now);
  const text = t(`methods.${method}`) + (isInZone ? "" : `\n${t("place.otherZone")}`);
  void dispatch(toastOnceStored({ title: t("place.chosen", { city: place?.cityName ?? "" }), text }));
};

/*
Confirms a new place together with its method, which may have changed with it, and warns of another time zone.
*/
