import { useWording } from "../../Pages/Components/hooks/appContext";
import type { TimePickerProps } from "../../Services/services";

const TimePicker = ({ mode = "time", value, label, onChange }: TimePickerProps) => {
  const { clock, date } = useWording();
  return (
    <div className="time-picker">
      <span aria-hidden>{mode === "time" ? clock(value) : date(value, "full")}</span>
      <input
        type={mode}
        max="9999-12-31"
        aria-label={label}
        value={value}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </div>
  );
};

export default TimePicker;

/*
Stands in for the iPhone's time picker.
*/
