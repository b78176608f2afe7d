import { useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { matchCities } from "../../../Content/Cities/cities";
import { loadGazetteer, type City } from "../../../Content/Cities/gazetteer";
import { SPACE } from "../../../Theme";
import Field from "../Forms/Field";
import { useWording } from "../hooks/appContext";
import { useLoaded } from "../hooks/useLoaded";
import Button from "../Ui/Button";
import Hint from "../Ui/Hint";
import Row from "../Ui/Row";

interface CitySearchProps {
  onChosen: (city: City) => void;
}

const RESULTS = 6;

const CitySearch = ({ onChosen }: CitySearchProps) => {
  const { t, n, language, joined } = useWording();
  const { value: cities, hasFailed, retry } = useLoaded(loadGazetteer);
  const [query, setQuery] = useState("");
  const results = useMemo(() => (cities ? matchCities(cities, query, RESULTS) : []), [cities, query]);
  const isUnanswered = query.trim().length > 2 && !results.length;

  const rows = results.map(({ city }) => ({
    city,
    title: city.names[language],
    where: joined(
      ...city.areas
        .filter(({ en }, index) => en !== city.names.en || index === city.areas.length - 1)
        .map((area) => area[language]),
    ),
  }));

  return (
    <View>
      <Field
        label={t("place.search")}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        problem={hasFailed ? t("place.listFailed") : isUnanswered && cities && t("place.noCity")}
      />
      {hasFailed && <Button kind="quiet" label={t("common.tryAgain")} onPress={retry} />}
      {isUnanswered && !cities && !hasFailed && <Hint style={styles.note}>{t("common.loading")}</Hint>}
      {results[0]?.isGuess && <Hint style={styles.note}>{t("place.guesses")}</Hint>}
      {rows.map(({ city, title, where }, index) => {
        const hasNamesake = rows.some((other) => other.city !== city && other.title === title && other.where === where);
        const position = hasNamesake && `\u2066${n(city.latitude.toFixed(1))}° ${n(city.longitude.toFixed(1))}°\u2069`;
        const choose = () => {
          Keyboard.dismiss();
          onChosen(city);
        };
        return (
          <Row key={index} star="map-marker-outline" title={title} detail={joined(where, position)} onPress={choose} />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({ note: { marginTop: SPACE.s } });

export default CitySearch;

/*
Finds a city as its name is typed.
*/
