import { FlatList, View } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectTasksOn } from "../../Redux/selectors/tasks";
import { routineIdOf } from "../../Redux/slices/routines";
import { useWording } from "../Components/hooks/appContext";
import { useMonths } from "../Components/hooks/useMonths";
import { useToday } from "../Components/hooks/useToday";
import MonthsNotice from "../Components/Notices/MonthsNotice";
import TaskRow from "../Components/Tasks/TaskRow";
import { useTaskEditing } from "../Components/Tasks/useTaskEditing";
import Button from "../Components/Ui/Button";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import { sheetList, sheetStack } from "../Components/Ui/Sheet";
import DayDetail from "./DayDetail";
import MonthGrid from "./MonthGrid";
import MonthHeading from "./MonthHeading";
import type { Calendar } from "./useCalendar";
import { useDetailInView } from "./useDetailInView";

interface MonthViewProps extends Calendar {
  onTimetable: () => void;
}

const MonthView = ({ isHijri, month, chosen, choose, turnTo, onTimetable }: MonthViewProps) => {
  const { t } = useWording();
  const today = useToday();
  const daysSoFar = month.days.flatMap(({ date }) => (date <= today ? date : []));
  const history = useMonths("tasks", daysSoFar);
  const tasks = useAppSelector((state) => selectTasksOn(state, chosen.date));
  const { list, onScrollToIndexFailed, add, edit, dialog } = useTaskEditing(chosen.date, tasks.size);
  const { show, listProps, onMonthLayout } = useDetailInView(list, choose);
  const isPast = chosen.date < today;
  const isWhole = history.status === "ready" || (history.status === "loading" && !isPast);

  return (
    <>
      <FlatList
        ref={list}
        {...listProps}
        data={[...tasks.values()]}
        keyExtractor={routineIdOf}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={3}
        contentContainerStyle={sheetList}
        onScrollToIndexFailed={onScrollToIndexFailed}
        ListHeaderComponentStyle={sheetStack}
        ListHeaderComponent={
          <>
            <View onLayout={onMonthLayout} style={sheetStack}>
              <MonthHeading month={month} isHijri={isHijri} onTurn={turnTo} />
              <MonthGrid month={month} isHijri={isHijri} chosen={chosen.date} onChoose={show} />
              <Button
                compact
                kind="plain"
                icon="table-clock"
                label={t("calendar.monthsTimetable")}
                onPress={onTimetable}
              />
            </View>
            <DayDetail {...chosen} />
            <Line spread>
              <Label role="heading" aria-level={2} kind="heading">
                {t("tasks.title")}
              </Label>
              <Button compact icon="plus" label={t("tasks.add")} onPress={add} />
            </Line>
            {!isWhole && <MonthsNotice {...history} failure={t("calendar.unread")} />}
          </>
        }
        ListEmptyComponent={isWhole ? <Hint>{t("calendar.noTasks")}</Hint> : null}
        renderItem={({ item }) => <TaskRow task={item} onEdit={edit} />}
      />
      {dialog}
    </>
  );
};

export default MonthView;

/*
The month's grid, over the chosen day's prayer times and tasks.
*/
