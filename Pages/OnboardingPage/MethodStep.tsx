import { useAppSelector } from "../../Redux/hooks";
import Button from "../Components/Button";
import Hint from "../Components/Hint";
import { useWording } from "../Components/hooks";
import MethodFields from "../Components/MethodFields";
import Page from "../Components/Page";
import TodaysTimes from "../Components/TodaysTimes";
import type { StepProps } from "./step";

const MethodStep = ({ frame, onDone }: StepProps) => {
  const { t, joined } = useWording();
  const city = useAppSelector(({ settings }) => settings.place?.cityName);
  return (
    <Page
      {...frame}
      subtitle={joined(frame.subtitle, city)}
      header={<TodaysTimes />}
      footer={<Button label={t("common.continue")} onPress={onDone} />}
    >
      <Hint centered>{t("onboarding.methodText")}</Hint>
      <MethodFields />
    </Page>
  );
};

export default MethodStep;

/*
Shows today's times under the method suggested for the country, and lets the user change it.
*/
