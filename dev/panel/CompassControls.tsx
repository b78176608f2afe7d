import { useId } from "react";

import { changePhone, usePhone } from "../phone/state";
import Choice from "./Choice";

const CompassControls = () => {
  const { compass, heading } = usePhone();
  const id = useId();
  return (
    <fieldset>
      <legend>Compass: facing {heading}°</legend>
      <div className="choice">
        <label htmlFor={id}>Heading</label>
        <input
          id={id}
          type="range"
          min={0}
          max={359}
          value={heading}
          onChange={({ target }) => changePhone({ heading: Number(target.value) })}
        />
      </div>
      <Choice
        label="Compass reading"
        options={{ good: "Good", poor: "Poor", none: "No sensor" }}
        value={compass}
        onChange={(chosen) => changePhone({ compass: chosen })}
      />
    </fieldset>
  );
};

export default CompassControls;

/*
Turns the pretend phone, and spoils or removes its compass.
*/
