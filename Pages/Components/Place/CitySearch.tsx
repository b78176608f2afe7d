import { useState } from "react";
import { Keyboard, View } from "react-native";

import { allCities, searchCities } from "../../../Content/Cities/cities";
import type { SavedPlace } from "../../../Redux/slices/settings";
import Field from "../Forms/Field";
import { useWording } from "../hooks/appContext";
import Row from "../Ui/Row";

interface CitySearchProps {
  onChosen: (place: SavedPlace) => void;
}

const RESULTS = 6;

const CitySearch = ({ onChosen }: CitySearchProps) => {
  const { t, n, language, joined } = useWording();
  const [query, setQuery] = useState("");
  const results = searchCities(query, RESULTS);

  return (
    <View>
      <Field
        label={t("place.search")}
        value={query}
        onChangeText={setQuery}
        onFocus={() => void allCities()}
        autoCorrect={false}
        returnKeyType="search"
        problem={query.trim().length > 1 && !results.length && t("place.noCity")}
      />
      {results.map(({ name, city: { latitude, longitude, country, countryName } }, index) => {
        const hasNamesake = results.filter((other) => other.name === name && other.city.country === country).length > 1;
        const choose = () => {
          Keyboard.dismiss();
          setQuery("");
          onChosen({ cityName: name, latitude, longitude });
        };
        const position = hasNamesake && `\u2066${n(latitude.toFixed(1))}° ${n(longitude.toFixed(1))}°\u2069`;
        return <Row key={index} title={name} detail={joined(countryName[language], position)} onPress={choose} />;
      })}
    </View>
  );
};

export default CitySearch;

/*
Finds a city as its name is typed. The list loads when the field is first touched.
*/
