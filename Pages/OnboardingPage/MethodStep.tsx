import { useState } from "react";

import { useAppSelector } from "../../Redux/hooks";
import { useWording } from "../Components/hooks/appContext";
import ZoneNotice from "../Components/Notices/ZoneNotice";
import MatchMosque from "../Components/Place/MatchMosque";
import MethodAdvice from "../Components/Place/MethodAdvice";
import MethodFields from "../Components/Place/MethodFields";
import TodaysTimes from "../Components/Place/TodaysTimes";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import type { StepProps } from "./step";

const MethodStep = ({ frame, onDone }: StepProps) => {
  const { t, joined } = useWording();
  const place = useAppSelector(({ settings }) => settings.place);
  const [isMatching, setIsMatching] = useState(false);
  if (isMatching) return <MatchMosque onClose={() => setIsMatching(false)} />;

  return (
    <Page
      {...frame}
      subtitle={joined(frame.subtitle, place?.cityName)}
      header={<TodaysTimes />}
      footer={<Button label={t("common.continue")} onPress={onDone} />}
    >
      {place && <ZoneNotice {...place} />}
      <MethodAdvice />
      <MethodFields />
      <Button kind="plain" icon="mosque" label={t("mosque.title")} onPress={() => setIsMatching(true)} />
    </Page>
  );
};

export default MethodStep;

/*
Shows today's times under the method suggested for the country, and lets the user change it.
*/
