import { useSyncExternalStore } from "react";

import { appName, INSTALLED, say } from "../phone/apps";
import { clock } from "../phone/clock";
import { openReminder } from "../phone/reminders";
import type { Pretend } from "../phone/services";
import { changePhone, usePhone } from "../phone/state";

const HomeScreen = ({ screenTime }: Pick<Pretend, "screenTime">) => {
  const { front, banner } = usePhone();
  useSyncExternalStore(clock.everySecond, () => screenTime.shieldFace()?.title);
  const face = screenTime.shieldFace();
  const goHome = () => changePhone({ front: "home" });
  const pressSecond = () => screenTime.pressSecondButton() === "close" && goHome();
  const complete = () => {
    void changePhone({ front: "mawqut" });
    screenTime.pressShieldButton();
  };

  const screen = () => {
    if (front === "home" || front === "mawqut") {
      return (
        <div className="grid">
          {[...INSTALLED, "mawqut" as const].map((id, index) => (
            <button key={id} data-dimmed={screenTime.isShielded(id)} onClick={() => changePhone({ front: id })}>
              <i aria-hidden style={{ background: `hsl(${index * 67 + 5} 55% 34%)` }}>
                {appName(id)[0]}
              </i>
              {appName(id)}
            </button>
          ))}
        </div>
      );
    }
    return face && screenTime.isShielded(front) ? (
      <div className="opened" role="alertdialog" aria-label={face.title} style={{ background: face.color }}>
        <h2>{face.title}</h2>
        <p>{face.body}</p>
        <button className="accent" onClick={complete}>
          {face.mainButton}
        </button>
        {face.secondButton && <button onClick={pressSecond}>{face.secondButton}</button>}
      </div>
    ) : (
      <div className="opened">
        <h2>{say(`${appName(front)} is open`, `${appName(front)} مفتوح`)}</h2>
        <button onClick={goHome}>{say("Close", "إغلاق")}</button>
      </div>
    );
  };

  return (
    <section className="home-screen" aria-label="Pretend home screen">
      <small>{say("Pretend home screen", "شاشة رئيسية تجريبية")}</small>
      {banner && (
        <button className="banner" onClick={() => openReminder(banner)}>
          <b>{banner.title}</b> {banner.body}
        </button>
      )}
      {screen()}
      {front !== "home" && front !== "mawqut" && <button className="home-bar" aria-label="Go home" onClick={goHome} />}
    </section>
  );
};

export default HomeScreen;

/*
Other apps to open, and the shield that Screen Time would put over them.
*/
