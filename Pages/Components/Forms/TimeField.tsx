import type { TimePickerProps } from "../../../Services/services";
import type { ClockTime } from "../../../Timekeeping/days";
import { usePalette, useServices, useWording } from "../hooks/appContext";
import Label from "../Ui/Label";
import Line from "../Ui/Line";

interface TimeFieldProps extends Pick<TimePickerProps, "mode"> {
  label: string;
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}

const TimeField = (props: TimeFieldProps) => {
  const { TimePicker } = useServices();
  const { language } = useWording();
  const { accent } = usePalette();
  return (
    <Line spread>
      <Label>{props.label}</Label>
      <TimePicker {...props} language={language} accent={accent} />
    </Line>
  );
};

export default TimeField;

/*
A time of day or a date, chosen with the phone's own picker.
*/
