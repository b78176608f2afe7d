import { AppState, I18nManager } from "react-native";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars } from "expo-localization";
import Restart from "react-native-restart";

import { clock } from "../../Services/Phone/clock";
import { device } from "../../Services/Phone/device";
import { layout } from "../../Services/Phone/layout";
import TimePicker from "../../Services/Phone/TimePicker";
import { HOUR, MINUTE, SECOND } from "../../Timekeeping/days";

jest.mock("../../modules/screen-time", () => ({ uptime: () => performance.now() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock("expo-localization", () => ({ ...jest.requireActual("expo-localization"), getCalendars: jest.fn() }));
jest.mock("react-native-restart", () => ({ restart: jest.fn() }));

const NOON = Date.UTC(2027, 0, 7, 12);

describe("the clock", () => {
  beforeEach(() => void jest.useFakeTimers({ now: NOON + 400 }));
  afterEach(() => void jest.useRealTimers());

  test("measures elapsed time whatever the phone's time is set to", () => {
    const start = clock.elapsed();
    jest.setSystemTime(NOON + HOUR);
    jest.advanceTimersByTime(5 * SECOND);
    expect([clock.now(), clock.elapsed() - start]).toEqual([NOON + HOUR + 5 * SECOND, 5 * SECOND]);
  });

  test("ticks on the second for each listener until it stops, on one timer", () => {
    const [first, second] = [[], []];
    const stops = [first, second].map((ticks) => clock.everySecond(() => ticks.push(clock.now() - NOON)));
    expect(jest.getTimerCount()).toBe(1);
    jest.advanceTimersByTime(2 * SECOND);
    stops[0]();
    jest.advanceTimersByTime(SECOND);
    stops[1]();
    expect({ first, second }).toEqual({ first: [1000, 2000], second: [1000, 2000, 3000] });
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("the device", () => {
  test("reads the phone's region afresh, counting weekdays from Sunday as 0", () => {
    getCalendars.mockReturnValue([{ timeZone: "Africa/Cairo", uses24hourClock: false, firstWeekday: 7 }]);
    expect(device.regional()).toEqual({ zone: "Africa/Cairo", uses24Hour: false, firstWeekday: 6 });
    getCalendars.mockReturnValue([{ timeZone: "Asia/Riyadh", uses24hourClock: true, firstWeekday: 1 }]);
    expect(device.regional()).toEqual({ zone: "Asia/Riyadh", uses24Hour: true, firstWeekday: 0 });
  });

  test("takes a state that iOS has not settled for inactive", () => {
    const listener = jest.fn();
    device.onPresenceChange(listener);
    ["background", "unknown", "inactive", "active"].forEach(AppState.addEventListener.mock.lastCall[1]);
    expect(listener.mock.calls.flat()).toEqual(["background", "inactive", "inactive", "active"]);
  });

  test("stays awake until the last caller lets go", () => {
    const tags = new Set();
    activateKeepAwakeAsync.mockImplementation((tag) => tags.add(tag));
    deactivateKeepAwake.mockImplementation((tag) => tags.delete(tag));
    const stops = [device.keepAwake(), device.keepAwake()];
    expect(stops.map((stop) => (stop(), tags.size))).toEqual([1, 0]);
  });
});

test.each([true, false])("both direction switches are set to %s, and only a change then restarts", (rtl) => {
  const steps = [];
  jest.spyOn(I18nManager, "allowRTL").mockImplementation((value) => steps.push(`allow ${value}`));
  jest.spyOn(I18nManager, "forceRTL").mockImplementation((value) => steps.push(`force ${value}`));
  Restart.restart.mockImplementation(() => steps.push("restart"));
  layout.setDirection(rtl);
  expect(steps).toEqual([`allow ${rtl}`, `force ${rtl}`, ...(rtl ? ["restart"] : [])]);
});

describe("the time picker", () => {
  const show = ({ uses24hourClock = false, ...props }) => {
    getCalendars.mockReturnValue([{ timeZone: "Asia/Kathmandu", calendar: "islamic-umalqura", uses24hourClock }]);
    render(<TimePicker label="Start" language="en" value="06:00" {...props} />);
    return screen.getByLabelText("Start");
  };

  test.each([
    ["00:00", "00:01"],
    ["02:30", "02:31"],
    ["23:59", "00:00"],
  ])("shows %s, and a minute on is %s, whatever the phone's zone", (value, next) => {
    const onChange = jest.fn();
    const picker = show({ value, onChange });
    const { date, timeZoneName } = picker.props;
    expect(date).not.toBe(0);
    expect(new Date(date).toLocaleTimeString("en-GB", { timeZone: timeZoneName, timeStyle: "short" })).toBe(value);
    fireEvent(picker, "change", { nativeEvent: { timestamp: date + MINUTE } });
    expect(onChange.mock.calls).toEqual([[next]]);
  });

  test("is dark, in the app's language, with the phone's hours", () => {
    expect(show({ language: "ar" }).props).toMatchObject({ themeVariant: "dark", locale: "ar_EG" });
    expect(show({ uses24hourClock: true }).props.locale).toBe("en_GB");
  });
});
