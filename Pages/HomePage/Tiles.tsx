import { useAppSelector } from "../../Redux/hooks";
import { selectDhikrToday } from "../../Redux/selectors/dhikr";
import { selectOpenTaskCount } from "../../Redux/selectors/tasks";
import { useWording } from "../Components/hooks";
import Line from "../Components/Line";
import { useRoutes } from "../Components/routes";
import { RULE_ICONS } from "../Components/ruleIcons";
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
  return (
    <Tile
      icon="format-list-checks"
      label={count ? t("home.tasks", { count }) : t("home.tasksEmpty")}
      onPress={() => navigate("Tasks")}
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
        {(["morning", "evening"] as const).map((period) => (
          <Tile
            key={period}
            icon={RULE_ICONS[`${period}Adhkar`]}
            label={t(`worship.${period}Adhkar`)}
            onPress={() => navigate("Adhkar", { period })}
          />
        ))}
      </Line>
    </>
  );
};

export default Tiles;

/*
The ways from Home to the rest of the day. The two that count subscribe by themselves.
*/
