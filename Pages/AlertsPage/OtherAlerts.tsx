import { View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { alertsChanged } from "../../Redux/slices/alerts";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useWording } from "../Components/hooks/appContext";
import Section from "../Components/Ui/Section";

const OtherAlerts = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const wanted = useAppSelector(({ alerts }) => alerts);
  return (
    <Section icon="bell-outline" title={t("reminders.others")}>
      <View>
        {(["blocks", "tasks", "coverage"] as const).map((kind) => (
          <ToggleRow
            key={kind}
            label={t(`settings.${kind}`)}
            value={wanted[kind]}
            onChange={(isOn) => dispatch(alertsChanged({ [kind]: isOn }))}
          />
        ))}
      </View>
    </Section>
  );
};

export default OtherAlerts;

/*
The notifications that are not about a prayer's time.
*/
