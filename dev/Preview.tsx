import { memo, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import App from "../App";
import type { Services } from "../Services/services";
import LockScreen from "./lockScreen/LockScreen";
import "./lockScreen/lockScreen.css";
import RingingAlarm from "./lockScreen/RingingAlarm";
import ClockFace from "./panel/ClockFace";
import Controls from "./panel/Controls";
import HomeScreen from "./panel/HomeScreen";
import { say } from "./phone/apps";
import type { Pretend } from "./phone/services";
import { changePhone, usePhone } from "./phone/state";

const RealApp = memo(function RealApp({ services }: { services: Services }) {
  // In a browser, `dir` on a View is what mirrors the layout beneath it.
  const direction = { dir: services.layout.isRtl ? "rtl" : "ltr" };
  return (
    <View {...direction} style={StyleSheet.absoluteFill}>
      <App services={services} />
    </View>
  );
});

/** The panel is no part of the app, so it keeps out of the way of its start. */
const PANEL_DELAY = 300;

const Preview = ({ services, screenTime }: Pretend) => {
  const { front, sheet, largeText, run, isLocked, alarms } = usePhone();
  const [showsControls, setShowsControls] = useState(false);
  useEffect(() => void document.body.classList.toggle("large-text", largeText), [largeText]);
  const [hasPanel, setHasPanel] = useState(false);
  useEffect(() => void setTimeout(() => setHasPanel(true), PANEL_DELAY), []);
  const isAway = front !== "mawqut";
  const switchScreen = () => {
    setShowsControls(false);
    void changePhone({ front: isAway ? "mawqut" : "home", isLocked: false });
  };

  return (
    <div className="preview" data-away={isAway} data-running={!!run} data-controls={showsControls}>
      <header className="bar" dir="ltr" lang="en">
        <span>
          <ClockFace /> · Blocking is simulated
        </span>
        <button onClick={switchScreen}>{isAway ? "Mawqut" : "Apps"}</button>
        <button aria-expanded={showsControls} onClick={() => setShowsControls(!showsControls)}>
          Controls
        </button>
      </header>
      <main className="phone" inert={isAway || !!sheet}>
        {run?.hasScreens && <RealApp key={run.number} services={run.services} />}
      </main>
      {isAway && (
        <button className="over-phone away" onClick={switchScreen}>
          {run
            ? say("Mawqut is in the background. Tap to open it.", "موقوت في الخلفية. اضغط لفتحه.")
            : say("Mawqut is not running. Tap to open it.", "موقوت مغلق. اضغط لفتحه.")}
        </button>
      )}
      {sheet && <div className="over-phone">{sheet}</div>}
      {isLocked ? <LockScreen /> : (hasPanel || isAway) && <HomeScreen screenTime={screenTime} />}
      {alarms.set.length > 0 && <RingingAlarm />}
      {hasPanel && <Controls services={services} screenTime={screenTime} />}
    </div>
  );
};

export default Preview;

/*
The real app in a phone frame, beside the pretend home screen and the controls.
*/
