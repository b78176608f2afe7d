import { useId } from "react";

interface ChoiceProps<Value extends string> {
  label: string;
  /** What each value is called. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

const Choice = <Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) => {
  const id = useId();
  return (
    <div className="choice">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(options).map(([key, name]) => (
          <option key={key} value={key}>
            {name}
          </option>
        ))}
      </select>
    </div>
  );
};

export default Choice;

/*
One control with a few settings.
*/
