import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectShownDay, selectTimetable } from "../../Redux/selectors/timetable";
import { settingsChanged } from "../../Redux/slices/settings";
import { MAX_ADJUSTMENT, NIGHT_RULES, TIME_NAMES } from "../../Timekeeping/methods";
import { hasAdjustments } from "../../Timekeeping/prayerTimes";
import Dropdown from "../Components/Forms/Dropdown";
import SignedStepper from "../Components/Forms/SignedStepper";
import { useWording } from "../Components/hooks/appContext";
import MethodAdvice from "../Components/Place/MethodAdvice";
import MethodFields from "../Components/Place/MethodFields";
import TodaysTimes from "../Components/Place/TodaysTimes";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Hint from "../Components/Ui/Hint";
import Icon from "../Components/Ui/Icon";
import Row from "../Components/Ui/Row";
import Section from "../Components/Ui/Section";

const PrayerSettingsPage = ({ navigation }: PageProps<"PrayerSettings">) => {
  const dispatch = useAppDispatch();
  const { t, time } = useWording();
  const shown = useAppSelector(selectShownDay);
  const timetable = useAppSelector(selectTimetable);
  const { adjustments, nightRule } = useAppSelector(({ settings }) => settings);

  return (
    <Page title={t("prayerTimes.title")} header={timetable && <TodaysTimes />} onBack={navigation.goBack}>
      <MethodAdvice />
      <MethodFields />
      {timetable && (
        <Row
          star="mosque"
          title={t("mosque.title")}
          detail={t("mosque.detail")}
          end={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate("MatchMosque")}
        />
      )}
      {timetable && (
        <Section icon="tune-variant" title={t("prayerTimes.adjust")}>
          <Hint>{t("prayerTimes.adjustHint", { limit: MAX_ADJUSTMENT })}</Hint>
          {TIME_NAMES.map((name) => (
            <SignedStepper
              key={name}
              label={t(`worship.${name}`)}
              detail={time(timetable(shown)[name])}
              value={adjustments[name] ?? 0}
              limit={MAX_ADJUSTMENT}
              onChange={(minutes) => dispatch(settingsChanged({ adjustments: { ...adjustments, [name]: minutes } }))}
            />
          ))}
          {hasAdjustments(adjustments) && (
            <Button
              kind="quiet"
              label={t("prayerTimes.clearAdjustments")}
              onPress={() => dispatch(settingsChanged({ adjustments: {} }))}
            />
          )}
        </Section>
      )}
      <Section icon="weather-night" title={t("prayerTimes.night")}>
        <Hint>{t("prayerTimes.nightHint")}</Hint>
        <Dropdown
          label={t("prayerTimes.nightRule")}
          options={NIGHT_RULES.map((value) => ({ value, label: t(`prayerTimes.${value}`) }))}
          value={nightRule}
          onChange={(chosen) => dispatch(settingsChanged({ nightRule: chosen }))}
        />
      </Section>
    </Page>
  );
};

export default PrayerSettingsPage;

/*
The method, the user's own minutes and the rule for short nights, over a live view of today's times.
*/
