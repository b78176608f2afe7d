import type { Location } from "../../Services/services";
import { onPhoneChange, phone } from "./state";

export const watchHeading: Location["watchHeading"] = (listener) => {
  const report = () => {
    const { location, compass, heading } = phone();
    const hasReading = location === "allowed" && compass !== "none";
    listener(hasReading ? { degrees: heading, isPoor: compass === "poor" } : null);
  };
  const first = setTimeout(report, 100);
  const stop = onPhoneChange(report);
  return () => (clearTimeout(first), stop());
};

/*
The pretend phone's compass. Like an iPhone's, it knows true north only when it may know where it is.
*/
