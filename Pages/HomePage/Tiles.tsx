import type { Period } from "../../Content/Adhkar/adhkar";
import { useAppSelector } from "../../Redux/hooks";
import { selectIsReadToday } from "../../Redux/selectors/adhkar";
import { selectDhikrToday } from "../../Redux/selectors/dhikr";
import { selectAreTasksDone, selectOpenTaskCount } from "../../Redux/selectors/tasks";
import { useWording } from "../Components/hooks/appContext";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import { useRoutes } from "../Components/Shell/routes";
import Line from "../Components/Ui/Line";
import Tile from "./Tile";

const DhikrTile = () => {
  const [{ navigate }, { t }, count] = [useRoutes(), useWording(), useAppSelector(selectDhikrToday)];
  return (
    <Tile
      icon="dots-circle"
      label={count ? t("home.dhikr", { count }) : t("home.dhikrEmpty")}
      onPress={() => navigate("Dhikr")}
    />
  );
};

const TasksTile = () => {
  const [{ navigate }, { t }, count] = [useRoutes(), useWording(), useAppSelector(selectOpenTaskCount)];
  const isAllDone = useAppSelector(selectAreTasksDone);
  return (
    <Tile
      icon="format-list-checks"
      label={count ? t("home.tasks", { count }) : t(isAllDone ? "tasks.allDone" : "home.tasksEmpty")}
      onPress={() => navigate("Tasks")}
    />
  );
};

const AdhkarTile = ({ period }: { period: Period }) => {
  const [{ navigate }, { t, joined }] = [useRoutes(), useWording()];
  const isRead = useAppSelector((state) => selectIsReadToday(state, period));
  const label = t(`worship.${period}Adhkar`);
  return (
    <Tile
      icon={RULE_ICONS[`${period}Adhkar`]}
      label={label}
      doneLabel={isRead ? joined(label, t("adhkar.setRead")) : undefined}
      onPress={() => navigate("Adhkar", { period })}
    />
  );
};

const Tiles = () => {
  const { navigate } = useRoutes();
  const { t } = useWording();
  return (
    <>
      <Line>
        <DhikrTile />
        <TasksTile />
        <Tile icon="calendar-month-outline" label={t("calendar.title")} onPress={() => navigate("Calendar")} />
        <Tile icon="chart-bar" label={t("usage.title")} onPress={() => navigate("Usage")} />
      </Line>
      <Line>
        <AdhkarTile period="morning" />
        <AdhkarTile period="evening" />
        <Tile icon="circle-multiple-outline" label={t("dhikr.tasbih")} onPress={() => navigate("Tasbih")} />
        <Tile icon="compass-outline" label={t("qibla.title")} onPress={() => navigate("Qibla")} />
      </Line>
    </>
  );
};

export default Tiles;

/*
The ways from Home to the rest of the day. Those that show a count or a mark subscribe by themselves.
*/
