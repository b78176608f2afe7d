import { useLocalTime } from "../panel/ClockFace";
import { say } from "../phone/apps";
import { openReminder } from "../phone/reminders";
import { changePhone, usePhone } from "../phone/state";
import Widget from "./Widget";

const LockScreen = () => {
  const { delivered, actionLabels } = usePhone();
  return (
    <section className="over-phone lock-screen" aria-label="Pretend lock screen">
      <Widget family="accessoryInline" />
      <time>{useLocalTime().slice(-5)}</time>
      <div className="accessories">
        <Widget family="accessoryRectangular" />
        <Widget family="accessoryCircular" />
      </div>
      <div className="notifications">
        {[...delivered].reverse().map((reminder) => (
          <article key={reminder.id} aria-label={reminder.title}>
            <button onClick={() => openReminder(reminder)}>
              {reminder.isTimeSensitive && <small>{say("Time Sensitive", "عاجل")}</small>}
              {reminder.isSilent && <small>{say("No sound", "بلا صوت")}</small>}
              <b>{reminder.title}</b> {reminder.body}
            </button>
            {reminder.actions?.map((action) => (
              <button key={action} onClick={() => openReminder(reminder, action)}>
                {actionLabels?.[action]}
              </button>
            ))}
          </article>
        ))}
      </div>
      <button className="unlock" onClick={() => changePhone({ isLocked: false })}>
        {say("Unlock", "فتح القفل")}
      </button>
      <small>{say("On the home screen", "على الشاشة الرئيسية")}</small>
      <Widget family="systemMedium" />
      <Widget family="systemSmall" />
    </section>
  );
};

export default LockScreen;

/*
What Mawqut shows while it is closed: its widgets in every size, and its notifications with their buttons.
*/
