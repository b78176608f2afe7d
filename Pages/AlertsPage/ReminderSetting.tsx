import { View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { settingsChanged } from "../../Redux/slices/settings";
import { requestReminders } from "../../Redux/thunks/permissions";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useServices, useWording } from "../Components/hooks/appContext";
import { useAttempt } from "../Components/hooks/useAttempt";
import Button from "../Components/Ui/Button";
import Notice from "../Components/Ui/Notice";
import Section from "../Components/Ui/Section";

const ReminderSetting = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { device } = useServices();
  const reminders = useAppSelector(({ settings }) => settings.reminders);
  const permission = useAppSelector(({ sync }) => sync.reminderPermission);
  const [, attempt] = useAttempt();

  return (
    <Section icon="bell-outline" title={t("settings.notifications")}>
      {permission && permission !== "granted" && (
        <Notice icon="bell-off-outline" title={t("settings.notificationsOff")} text={t("onboarding.remindersText")}>
          {permission === "denied" ? (
            <Button compact label={t("common.openSettings")} onPress={() => device.openSettings()} />
          ) : (
            <Button
              compact
              label={t("onboarding.remindersAllow")}
              onPress={() => attempt(() => dispatch(requestReminders()))}
            />
          )}
        </Notice>
      )}
      <View>
        {(["prayers", "blocks", "tasks", "coverage"] as const).map((kind) => (
          <ToggleRow
            key={kind}
            label={t(`settings.${kind}`)}
            value={reminders[kind]}
            onChange={(isOn) => dispatch(settingsChanged({ reminders: { ...reminders, [kind]: isOn } }))}
          />
        ))}
      </View>
    </Section>
  );
};

export default ReminderSetting;

/*
Each kind of notification, and the permission that they need.
*/
