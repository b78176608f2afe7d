import { selectNextPrayer } from "../../Redux/selectors/timetable";
import { appFor } from "../../Redux/store";
import { DAY, HOUR, MINUTE } from "../../Timekeeping/days";
import { instantOf } from "../../Timekeeping/zone";
import { clock, letPass, setClock } from "../phone/clock";
import type { Pretend } from "../phone/services";
import { useLocalTime } from "./ClockFace";

const ClockControls = ({ services }: Pick<Pretend, "services">) => {
  const { getState } = appFor(services).store;
  const jumpTo = (at: number | undefined) => at && setClock(at);
  const type = (typed: string) => {
    const [day = "", time] = typed.split("T");
    if (time && /^20\d\d-/.test(day)) setClock(instantOf(services.device.regional().zone, day, time));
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
      <button onClick={() => jumpTo(getState().occurrences.live.find(({ state }) => state === "scheduled")?.startsAt)}>
        Next block
      </button>
      <button onClick={() => jumpTo(selectNextPrayer(getState())?.at)}>Next prayer</button>
      <button onClick={() => setClock(clock.now() + DAY)}>Next day</button>
      <button onClick={() => letPass(MINUTE)}>+1 min</button>
      <button onClick={() => letPass(5 * MINUTE)}>+5 min</button>
      <button onClick={() => letPass(HOUR)}>+1 hour</button>
      <button onClick={() => setClock(Date.now())}>Now</button>
    </fieldset>
  );
};

export default ClockControls;

/*
Jumps set the phone's clock. The "+" buttons let time pass, so the Quran timer counts them.
*/
