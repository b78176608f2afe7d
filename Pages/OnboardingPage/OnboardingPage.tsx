import { useState } from "react";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectHasAccess } from "../../Redux/selectors/rules";
import { settingsChanged } from "../../Redux/slices/settings";
import type { RootState } from "../../Redux/state";
import { requestAccess, requestReminders } from "../../Redux/thunks/permissions";
import { useWording } from "../Components/hooks/appContext";
import PlaceChooser from "../Components/Place/PlaceChooser";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import Hint from "../Components/Ui/Hint";
import FirstRuleStep from "./FirstRuleStep";
import LanguageStep from "./LanguageStep";
import MethodStep from "./MethodStep";
import PermissionStep from "./PermissionStep";

const STEPS = ["language", "place", "method", "access", "reminders", "rule"] as const;
type Step = (typeof STEPS)[number];

const applies = (step: Step, state: RootState) => {
  const hasPlace = !!state.settings.place;
  if (step === "rule") return hasPlace && selectHasAccess(state) && !state.rules.list.length;
  return step !== "method" || hasPlace;
};

const OnboardingPage = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const hasLanguage = useAppSelector(({ settings }) => !!settings.language);
  // Choosing a language can restart the app, which then carries on from the second step.
  const [visited, setVisited] = useState<Step[]>(STEPS.slice(0, hasLanguage ? 2 : 1));
  const step = visited.at(-1) ?? "language";

  const next = () =>
    dispatch((_, getState) => {
      const following = STEPS.slice(STEPS.indexOf(step) + 1).find((each) => applies(each, getState()));
      if (following) setVisited([...visited, following]);
      else dispatch(settingsChanged({ isOnboarded: true }));
    });

  if (step === "language") return <LanguageStep onDone={next} />;

  const frame = {
    title: t(`onboarding.${step}`),
    subtitle: t("onboarding.step", { step: STEPS.indexOf(step), steps: STEPS.length - 1 }),
    onBack: () => setVisited(visited.slice(0, -1)),
  };
  switch (step) {
    case "place":
      return (
        <Page {...frame} footer={<Button kind="quiet" label={t("onboarding.placeLater")} onPress={next} />}>
          <Hint centered>{t("onboarding.placeText")}</Hint>
          <PlaceChooser onChosen={next} />
        </Page>
      );
    case "method":
      return <MethodStep frame={frame} onDone={next} />;
    case "access":
      return (
        <PermissionStep
          key={step}
          name={step}
          icon="shield-moon-outline"
          frame={frame}
          ask={() => dispatch(requestAccess())}
          onDone={next}
        />
      );
    case "reminders":
      return (
        <PermissionStep
          key={step}
          name={step}
          icon="bell-outline"
          frame={frame}
          ask={() => dispatch(requestReminders())}
          onDone={next}
        />
      );
    case "rule":
      return <FirstRuleStep frame={frame} onDone={next} />;
  }
};

export default OnboardingPage;

/*
From first launch to a working rule in six taps. Only the language is required.
*/
