import { useAppSelector } from "../../Redux/hooks";
import { useWording } from "../Components/hooks/appContext";
import MethodFields from "../Components/Place/MethodFields";
import TodaysTimes from "../Components/Place/TodaysTimes";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import Hint from "../Components/Ui/Hint";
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
