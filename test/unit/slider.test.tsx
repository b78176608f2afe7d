import NativeSlider from "@react-native-community/slider";
import { render } from "@testing-library/react-native";
import { getLocales } from "expo-localization";

import Slider from "../../Pages/Components/Forms/Slider";
import { AppContext } from "../../Pages/Components/hooks/appContext";
import { layout } from "../../Services/Phone/layout";
import { PALETTES } from "../../Theme";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("react-native-restart", () => ({}));

test.each([
  ["Arabic", ["en", "ar"], true],
  ["Arabic", ["fr", "ar", "en"], false],
  ["English", ["ar"], true],
  ["English", ["ur", "en"], false],
])("with the app in %s on a phone in %j, the system's slider is turned round: %s", (app, languages, inverted) => {
  getLocales.mockReturnValue(languages.map((languageCode) => ({ languageCode })));
  const screen = render(
    <AppContext value={{ palette: PALETTES.teal, services: { layout: { ...layout, isRtl: app === "Arabic" } } }}>
      <Slider label="Size" value={1} min={0} max={9} onChange={() => {}} />
    </AppContext>,
  );
  expect(screen.UNSAFE_getByType(NativeSlider).props.inverted).toBe(inverted);
});
