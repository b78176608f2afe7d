import { selectLocalTimes } from "../../Redux/selectors/timetable";
import { appFor } from "../../Redux/store";
import { DAY, HOUR, MINUTE } from "../../Timekeeping/days";
import { prayersAfter } from "../../Timekeeping/timetable";
import { instantOf } from "../../Timekeeping/zone";
import { clock, letPass, setClock } from "../phone/clock";
import { PLACES } from "../phone/places";
import type { Pretend } from "../phone/services";
import { usePhone } from "../phone/state";
import { useLocalTime } from "./ClockFace";

const ClockControls = ({ screenTime }: Pick<Pretend, "screenTime">) => {
  const { run, place } = usePhone();
  const nextPrayer = () => {
    const { zone, timetable } = run ? selectLocalTimes(appFor(run.services).store.getState()) : {};
    return zone && timetable ? prayersAfter(timetable, zone, clock.now(), 2)[0]?.at : undefined;
  };
  const jumpTo = (at: number | undefined) => at && setClock(at);
  const type = (typed: string) => {
    const [day = "", time] = typed.split("T");
    if (time && /^20\d\d-/.test(day)) setClock(instantOf(PLACES[place].zone, day, time));
  };

  return (
    <fieldset>
      <legend>Clock</legend>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={useLocalTime()}
        onChange={({ target }) => type(target.value)}
      />
      <button onClick={() => jumpTo(screenTime.nextStart())}>Next block</button>
      <button disabled={!run} onClick={() => jumpTo(nextPrayer())}>
        Next prayer
      </button>
      <button onClick={() => setClock(clock.now() + DAY)}>Next day</button>
      <button onClick={() => letPass(MINUTE)}>+1 min</button>
      <button onClick={() => letPass(5 * MINUTE)}>+5 min</button>
      <button onClick={() => letPass(HOUR)}>+1 hour</button>
      <button onClick={() => letPass(7 * DAY)}>+1 week</button>
      <button onClick={() => setClock(Date.now())}>Now</button>
    </fieldset>
  );
};

export default ClockControls;

/*
Jumps set the phone's clock. The "+" buttons let time pass, so the Quran timer counts them.
*/
