import { loadGazetteer, type Names } from "../../Content/Cities/gazetteer";
import { defaultsIn } from "../../Timekeeping/countries";
import { isSameTown } from "../../Timekeeping/globe";
import { namesOfPlace, surveyOf, zoneIfAt } from "../../Timekeeping/places";
import { hasAdjustments } from "../../Timekeeping/prayerTimes";
import type { Coordinates } from "../../Timekeeping/timetable";
import { selectPhoneNow } from "../selectors/travel";
import { selectWording } from "../selectors/wording";
import { settingsChanged, type Settings, type Tuning } from "../slices/settings";
import type { AppThunk } from "./thunk";

/** With neither a typed name nor a city's, it takes those of the town that it lies in. */
export type ChosenPlace = Coordinates & { cityName?: string; names?: Names };

type Survey = ReturnType<typeof surveyOf>;

const PLACES_REMEMBERED = 20;
const WITHOUT_A_PLACE = { method: "MWL", asrSchool: "standard" };

/** What was tuned to a mosque stays with its town. A method or school that the user chose goes with them. */
const tuningAfterMove = (settings: Settings, from: Survey | null, to: Survey): Partial<Settings> => {
  const { method, isMethodLocal, asrSchool, nightRule, customAngles, adjustments } = settings;
  const tuning: Tuning = { method, isMethodLocal, asrSchool, nightRule, customAngles, adjustments };
  const isAt = (place: Survey | null, tuned: Settings["tunedPlaces"][number]) =>
    tuned.country === place?.country && isSameTown(tuned, place);

  const left = from && (isMethodLocal || hasAdjustments(adjustments)) ? [from] : [];
  const tunedPlaces = [
    ...left.map(({ latitude, longitude, country }) => ({ latitude, longitude, country, tuning })),
    ...settings.tunedPlaces.filter((tuned) => !isAt(from, tuned)),
  ].slice(0, PLACES_REMEMBERED);

  const [before, usual] = [from ? defaultsIn(from) : WITHOUT_A_PLACE, defaultsIn(to)];
  const isSettlingIn = !from || !settings.isOnboarded;
  return {
    tunedPlaces,
    method: isMethodLocal || method === before.method ? usual.method : method,
    asrSchool: isSettlingIn && asrSchool === before.asrSchool ? usual.asrSchool : asrSchool,
    nightRule: isMethodLocal ? "angle" : nightRule,
    isMethodLocal: false,
    adjustments: {},
    ...tunedPlaces.find((tuned) => isAt(to, tuned))?.tuning,
  };
};

export const choosePlace =
  (chosen: ChosenPlace): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const cities = await loadGazetteer();
    const { settings, clock } = getState();
    const from = settings.place && surveyOf(cities, settings.place, settings.place.zone);
    const lastSeen = selectPhoneNow(getState());
    const zone = zoneIfAt(chosen, lastSeen);
    const to = surveyOf(cities, chosen, zone);
    const names = chosen.cityName ? undefined : (chosen.names ?? namesOfPlace(cities, chosen, zone));
    const place = {
      ...to,
      ...(names && { names }),
      cityName: names?.[selectWording(getState()).language] ?? chosen.cityName ?? "",
      isCompared: !!settings.place?.isCompared && isSameTown(settings.place, to),
      ...(!settings.isOnboarded && { invitedAt: clock.now }),
    };
    dispatch(
      settingsChanged({
        ...tuningAfterMove(settings, from, to),
        place,
        lastSeen,
        replacedDefault: null,
      }),
    );
  };

/*
Choosing the place that prayer times are for.
*/
