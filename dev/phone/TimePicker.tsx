import { useWording } from "../../Pages/Components/hooks/appContext";
import type { TimePickerProps } from "../../Services/services";

const TimePicker = ({ value, label, onChange }: TimePickerProps) => (
  <div className="time-picker">
    <span aria-hidden>{useWording().clock(value)}</span>
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  </div>
);

export default TimePicker;

/*
Stands in for the iPhone's time picker.
*/
