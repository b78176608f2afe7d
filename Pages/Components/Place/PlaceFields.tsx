import { useMemo, useState } from "react";
import { shallowEqual } from "react-redux";

import { loadGazetteer } from "../../../Content/Cities/gazetteer";
import { countCharacters, trimTyped } from "../../../Language/characters";
import { parseAxis, parsePair, type Axis } from "../../../Language/coordinates";
import { useAppSelector } from "../../../Redux/hooks";
import { selectPhoneNow } from "../../../Redux/selectors/travel";
import type { SavedPlace } from "../../../Redux/slices/settings";
import type { ChosenPlace } from "../../../Redux/thunks/place";
import { kilometresBetween } from "../../../Timekeeping/globe";
import { namesOfPlace, zoneIfAt } from "../../../Timekeeping/places";
import Field from "../Forms/Field";
import { useWording } from "../hooks/appContext";
import { useLoaded } from "../hooks/useLoaded";
import ZoneNotice from "../Notices/ZoneNotice";
import Button from "../Ui/Button";
import Hint from "../Ui/Hint";

interface PlaceFieldsProps {
  initial: SavedPlace | null;
  onChosen: (place: ChosenPlace) => void;
}

const NAME_LIMIT = 60;
const SAME_SPOT_KM = 2;
const RANGES = { latitude: { limit: 90, example: 21.42 }, longitude: { limit: 180, example: 39.83 } };

const PlaceFields = ({ initial, onChosen }: PlaceFieldsProps) => {
  const { t, n, language } = useWording();
  const cities = useLoaded(loadGazetteer).value;
  const phone = useAppSelector(selectPhoneNow, shallowEqual);
  const textsOf = (pair: Record<Axis, number> | null) => ({
    latitude: n(pair?.latitude ?? ""),
    longitude: n(pair?.longitude ?? ""),
  });
  const [typedName, setTypedName] = useState<string | null>(null);
  const [texts, setTexts] = useState(textsOf(initial));
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const pair = parsePair(texts.latitude) ?? parsePair(texts.longitude);
  const values = pair ?? {
    latitude: parseAxis(texts.latitude, "latitude"),
    longitude: parseAxis(texts.longitude, "longitude"),
  };
  const { latitude, longitude } = values;
  const coordinates = latitude !== null && longitude !== null && { latitude, longitude };
  const hasMoved = !initial || (!!coordinates && kilometresBetween(initial, coordinates) > SAME_SPOT_KM);
  const found = useMemo(
    () =>
      hasMoved && cities && latitude !== null && longitude !== null
        ? namesOfPlace(cities, { latitude, longitude }, zoneIfAt({ latitude, longitude }, phone))
        : undefined,
    [cities, hasMoved, latitude, longitude, phone],
  );
  const name = typedName ?? (hasMoved ? found?.[language] : initial?.cityName) ?? "";
  const names = hasMoved ? found : initial?.names;
  const isNameLong = countCharacters(trimTyped(name)) > NAME_LIMIT;

  const type = (axis: Axis, text: string) => {
    const isKeystroke = text.slice(0, -1) === texts[axis] || text === texts[axis].slice(0, -1);
    const pasted = !isKeystroke && parsePair(text);
    setTexts(pasted ? textsOf(pasted) : { ...texts, [axis]: text });
  };
  const submit = () => {
    setWasSubmitted(true);
    if (coordinates && !isNameLong)
      onChosen({
        ...coordinates,
        ...(trimTyped(name) === names?.[language] ? { names } : { cityName: trimTyped(name) }),
      });
  };

  return (
    <>
      <Field
        label={t("place.name")}
        value={name}
        onChangeText={setTypedName}
        problem={isNameLong && t("editor.longName", { limit: NAME_LIMIT })}
      />
      {(["latitude", "longitude"] as const).map((axis) => (
        <Field
          key={axis}
          label={t(`place.${axis}`)}
          value={texts[axis]}
          onChangeText={(text) => type(axis, text)}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          problem={wasSubmitted && values[axis] === null && t(`place.${axis}Refused`, RANGES[axis])}
        />
      ))}
      <Hint>{t("place.pasteHint")}</Hint>
      {coordinates && <ZoneNotice {...coordinates} />}
      <Button label={t("place.use")} onPress={submit} />
    </>
  );
};

export default PlaceFields;

/*
A place's name and coordinates, as typed. The name follows the coordinates until the user types one.
*/
