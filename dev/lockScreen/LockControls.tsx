import { useState } from "react";

import { urlOf } from "../../Services/links";
import Choice from "../panel/Choice";
import { openLink } from "../phone/links";
import { changePhone, usePhone, type KeptPhone } from "../phone/state";

interface LockControlsProps {
  /** Changes the phone behind the app's back. */
  set: (changes: Partial<KeptPhone>) => void;
}

const LockControls = ({ set }: LockControlsProps) => {
  const { alarms } = usePhone();
  const [url, setUrl] = useState(urlOf("qibla"));
  return (
    <fieldset>
      <legend>Outside the app</legend>
      <button onClick={() => changePhone({ front: "home", isLocked: true })}>Lock the phone</button>
      <button onClick={() => openLink(url)}>Open the link</button>
      <input aria-label="Link" value={url} onChange={({ target }) => setUrl(target.value)} />
      <Choice
        label="Alarm access"
        options={{ undetermined: "Ask", granted: "Allowed", denied: "Denied", unavailable: "Before iOS 26" }}
        value={alarms.permission}
        onChange={(permission) => set({ alarms: { ...alarms, permission, set: [] } })}
      />
    </fieldset>
  );
};

export default LockControls;

/*
The lock screen, a link as a Shortcut would open it, and the permission for alarms.
*/
