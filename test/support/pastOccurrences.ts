import { PLACES } from "../../dev/phone/places";
import { sampleBlocks } from "../../dev/sample/blocks";
import { settingsIn } from "../../dev/sample/sampleData";
import { timetableFor } from "../../Timekeeping/timetable";
import { instantOf } from "../../Timekeeping/zone";

const { zone } = PLACES.Cairo;
const cairo = { zone, timetable: timetableFor(PLACES.Cairo, zone, settingsIn("Cairo", "en")) };

export const pastOccurrences = ({ rules, days, at = "2027-01-07T09:00", endingOf = () => "completed" }) =>
  sampleBlocks(rules, cairo, days, instantOf(zone, ...at.split("T")), endingOf);
