import { Text, type TextProps } from "react-native";

import { isSameAyah, type Ayah, type Reference } from "../../../Content/Quran/pages";
import { drawn, ornamentOf } from "../../../Content/Quran/script";
import { usePaper } from "../hooks/usePaper";
import Scripture from "./Scripture";
import { withSigns } from "./signs";
import { useHighlight } from "./useHighlight";

interface AyatProps extends TextProps {
  ayat: Ayah[];
  picked?: Reference;
  /** An ayah's number was tapped. */
  onPick?: (ayah: Reference) => void;
}

const Ayat = ({ ayat, picked, onPick, ...rest }: AyatProps) => {
  const { ornament } = usePaper();
  const highlight = useHighlight();
  return (
    <Scripture {...rest}>
      {ayat.map((ayah, index) => (
        <Text key={index} style={isSameAyah(ayah, picked) && highlight}>
          {withSigns(drawn(index ? ` ${ayah.text}` : ayah.text), ornament)}
          <Text
            onPress={onPick && (() => onPick(ayah))}
            style={{ color: ornament }}
          >{`\u00A0${ornamentOf(ayah.ayah)}`}</Text>
        </Text>
      ))}
    </Scripture>
  );
};

export default Ayat;

/*
A run of ayat, each closed by its numbered ornament.
*/
