import LockControls from "../lockScreen/LockControls";
import { PLACES, type PlaceId } from "../phone/places";
import { quitApp, refreshOnce } from "../phone/runs";
import type { Pretend } from "../phone/services";
import { changePhone, usePhone } from "../phone/state";
import Choice from "./Choice";
import ClockControls from "./ClockControls";
import CompassControls from "./CompassControls";
import DataControls from "./DataControls";

const PLACE_NAMES = Object.fromEntries(Object.keys(PLACES).map((id) => [id, id])) as Record<PlaceId, string>;

const Controls = ({ services, screenTime }: Pretend) => {
  const phone = usePhone();

  /** On an iPhone these change outside the app, which learns of them when it is opened again. */
  const outside = (change: () => unknown) => {
    void changePhone({ front: "home" });
    change();
    void changePhone({ front: phone.front });
  };
  const set = (changes: Partial<typeof phone>) => outside(() => changePhone(changes));

  return (
    <aside className="controls" dir="ltr" lang="en" aria-label="Controls">
      <ClockControls screenTime={screenTime} />
      <fieldset>
        <legend>Mawqut</legend>
        <button disabled={!phone.run} onClick={quitApp}>
          Quit Mawqut
        </button>
        <button disabled={phone.front === "mawqut"} onClick={() => refreshOnce(services)}>
          Background refresh
        </button>
      </fieldset>
      <LockControls set={set} />
      <fieldset>
        <legend>Screen Time</legend>
        <Choice
          label="Access"
          options={{ notDetermined: "Not asked, or revoked", approved: "Granted", denied: "Denied" }}
          value={phone.screenTime.status}
          onChange={(status) => outside(() => screenTime.setStatus(status, { silently: true }))}
        />
        <Choice
          label="Calls"
          options={{ works: "Work", fails: "Fail", hangs: "Hang" }}
          value={phone.screenTime.behaviour}
          onChange={screenTime.setBehaviour}
        />
        <Choice
          label="Callbacks"
          options={{ delivered: "Delivered", lost: "Lost" }}
          value={phone.screenTime.callbacks}
          onChange={(callbacks) => screenTime.setFaults({ callbacks })}
        />
        <Choice
          label="Top-ups"
          options={{ work: "Work", fail: "Fail" }}
          value={phone.screenTime.topUps}
          onChange={(topUps) => screenTime.setFaults({ topUps })}
        />
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <Choice label="Phone is in" options={PLACE_NAMES} value={phone.place} onChange={(place) => set({ place })} />
        <Choice
          label="Location access"
          options={{ ask: "Ask", allowed: "Allowed", denied: "Denied", timeout: "Times out" }}
          value={phone.location}
          onChange={(location) => changePhone({ location })}
        />
        <Choice
          label="Notification access"
          options={{ undetermined: "Ask", granted: "Allowed", denied: "Denied" }}
          value={phone.notifications}
          onChange={(notifications) => set({ notifications })}
        />
        <Choice
          label="Time format"
          options={{ h12: "12-hour", h24: "24-hour" }}
          value={phone.uses24Hour ? "h24" : "h12"}
          onChange={(hours) => set({ uses24Hour: hours === "h24" })}
        />
        <Choice
          label="Text size"
          options={{ usual: "100%", large: "200%" }}
          value={phone.largeText ? "large" : "usual"}
          onChange={(size) => changePhone({ largeText: size === "large" })}
        />
      </fieldset>
      <fieldset>
        <legend>App Store</legend>
        <Choice
          label="Next purchase"
          options={{
            purchased: "Succeeds",
            cancelled: "Is cancelled",
            pending: "Is pending",
            unverified: "Is unverified",
            unreachable: "Fails (offline)",
          }}
          value={phone.purchase}
          onChange={(purchase) => changePhone({ purchase })}
        />
        <Choice
          label="Entitlement"
          options={{ unknown: "None", active: "Active", lapsed: "Lapsed" }}
          value={phone.entitlement}
          onChange={(entitlement) => set({ entitlement })}
        />
      </fieldset>
      <CompassControls />
      <DataControls />
    </aside>
  );
};

export default Controls;

/*
Everything about the pretend phone that can be changed.
*/
