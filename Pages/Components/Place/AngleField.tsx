import { useState } from "react";

import { parseNumber } from "../../../Language/numbers";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { settingsChanged, type Settings } from "../../../Redux/slices/settings";
import { ANGLES } from "../../../Timekeeping/methods";
import Field from "../Forms/Field";
import { useWording } from "../hooks/appContext";

interface AngleFieldProps {
  name: keyof Settings["customAngles"];
}

const parseAngle = (text: string) => {
  const angle = parseNumber(text.replace("°", ""));
  return angle !== null && angle >= ANGLES.min && angle <= ANGLES.max ? angle : null;
};

const AngleField = ({ name }: AngleFieldProps) => {
  const dispatch = useAppDispatch();
  const { t, n } = useWording();
  const angles = useAppSelector(({ settings }) => settings.customAngles);
  const [text, setText] = useState(n(angles[name]));

  const type = (typed: string) => {
    setText(typed);
    const angle = parseAngle(typed);
    if (angle !== null) dispatch(settingsChanged({ customAngles: { ...angles, [name]: angle } }));
  };

  return (
    <Field
      label={t(`prayerTimes.${name}`)}
      value={text}
      onChangeText={type}
      keyboardType="decimal-pad"
      problem={parseAngle(text) === null && t("prayerTimes.angleRange", { ...ANGLES, kept: angles[name] })}
    />
  );
};

export default AngleField;

/*
One of the custom method's two angles.
*/
