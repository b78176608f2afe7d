import { matchCities } from "../../Content/Cities/cities";
import { loadGazetteer } from "../../Content/Cities/gazetteer";
import { defaultsIn } from "../../Timekeeping/countries";
import { firstDefaultAt } from "../../Timekeeping/firstDefaults";
import { isSameTown } from "../../Timekeeping/globe";
import { namesOfPlace, surveyOf, zoneIfAt } from "../../Timekeeping/places";
import { hasAdjustments } from "../../Timekeeping/prayerTimes";
import { selectWording } from "../selectors/wording";
import { settingsChanged } from "../slices/settings";
import type { AppThunk } from "./thunk";

/** Moves someone who never tuned their times to today's default. Anyone else keeps the times that they had. */
export const reviewFirstDefaults = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  // A failed write puts the flag back, and then waits for Retry.
  if (!getState().settings.hasFirstDefaults || getState().storage.unsaved) return;
  const cities = await loadGazetteer();
  const { place, lastSeen, method, asrSchool, nightRule, adjustments, hasFirstDefaults } = getState().settings;
  if (!place || !hasFirstDefaults) return;

  const zone = lastSeen ? zoneIfAt(place, lastSeen) : undefined;
  const survey = surveyOf(cities, place, zone);
  const usual = defaultsIn(survey);
  const isOutdated = method !== usual.method && method === firstDefaultAt(cities, place);
  const moves = isOutdated && nightRule === "angle" && !hasAdjustments(adjustments);
  // All of Russia was given the Hanafi Asr. Anywhere else, the school is the default still or the user's own choice.
  const school = method === "Russia" && asrSchool === "hanafi" ? usual.asrSchool : asrSchool;

  const isCitysName = matchCities(cities, place.cityName, 6).some(
    ({ city, isGuess }) => !isGuess && isSameTown(city, place),
  );
  const names = { ...namesOfPlace(cities, place, zone), [selectWording(getState()).language]: place.cityName };
  dispatch(
    settingsChanged({
      hasFirstDefaults: false,
      place: { ...place, ...survey, ...(isCitysName && { names }) },
      isMethodLocal: isOutdated && !moves,
      ...(moves && { method: usual.method, asrSchool: school, replacedDefault: { method, asrSchool } }),
    }),
  );
};

export const returnToFirstDefault = (): AppThunk => (dispatch, getState) =>
  void dispatch(
    settingsChanged({ ...getState().settings.replacedDefault, isMethodLocal: true, replacedDefault: null }),
  );

/*
Brings settings stored by the first release up to today's defaults, once.
*/
