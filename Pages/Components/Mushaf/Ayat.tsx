import { Fragment } from "react";
import { Text } from "react-native";

import type { Ayah } from "../../../Content/Quran/pages";
import { inDigits } from "../../../Language/numbers";
import { usePaper } from "../hooks/usePaper";
import Scripture from "./Scripture";

interface AyatProps {
  ayat: Ayah[];
}

// The font draws the number inside the ornament only when both are in one run of text.
const endOf = (ayah: number) => `\u00A0\u06DD${inDigits(ayah, "arabic")}`;

const Ayat = ({ ayat }: AyatProps) => {
  const { ornament } = usePaper();
  return (
    <Scripture>
      {ayat.map(({ surah, ayah, text }, index) => (
        <Fragment key={`${surah}:${ayah}`}>
          {index ? ` ${text}` : text}
          <Text style={{ color: ornament }}>{endOf(ayah)}</Text>
        </Fragment>
      ))}
    </Scripture>
  );
};

export default Ayat;

/*
A run of ayat, each closed by its numbered ornament.
*/
