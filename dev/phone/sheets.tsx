import { useState, type ReactNode } from "react";

import type { PickerText } from "../../Services/screenTime";
import { appName, INSTALLED, say } from "./apps";
import { changePhone } from "./state";

const present = <Answer,>(title: string, content: (answer: (value: Answer) => void) => ReactNode) =>
  new Promise<Answer>((resolve) => {
    const answer = (value: Answer) => {
      resolve(value);
      setTimeout(() => changePhone({ sheet: null }));
    };
    const sheet = (
      <div className="system-sheet" role="dialog" aria-label={title}>
        <small>{say("Pretend system sheet", "نافذة نظام تجريبية")}</small>
        <h2>{title}</h2>
        {content(answer)}
      </div>
    );
    setTimeout(() => changePhone({ sheet }));
  });

export const askPermission = (question: string) =>
  present<boolean>(question, (answer) => (
    <footer>
      <button onClick={() => answer(false)}>{say("Don’t Allow", "عدم السماح")}</button>
      <button onClick={() => answer(true)}>{say("Allow", "سماح")}</button>
    </footer>
  ));

interface AppListProps {
  initial: string[];
  text: PickerText;
  answer: (apps: string[] | null) => void;
}

const AppList = ({ initial, text, answer }: AppListProps) => {
  const [chosen, setChosen] = useState(initial);
  return (
    <>
      {INSTALLED.filter((id) => id !== "phone").map((id) => (
        <label key={id}>
          <input
            type="checkbox"
            checked={chosen.includes(id)}
            onChange={({ target }) =>
              setChosen(target.checked ? [...chosen, id] : chosen.filter((each) => each !== id))
            }
          />
          {appName(id)}
        </label>
      ))}
      <small>{text.counts[chosen.length]}</small>
      <footer>
        <button onClick={() => answer(null)}>{text.cancel}</button>
        <button onClick={() => answer(chosen)}>{text.done}</button>
      </footer>
    </>
  );
};

export const askApps = (initial: string[], text: PickerText) =>
  present<string[] | null>(text.title, (answer) => <AppList initial={initial} text={text} answer={answer} />);

/*
What stands in for iOS's permission prompts and its app picker.
*/
