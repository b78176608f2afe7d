import { createSelector } from "@reduxjs/toolkit";
import { useState } from "react";
import { shallowEqual } from "react-redux";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectLatestDay } from "../../Redux/selectors/clock";
import {
  selectAreTasksDone,
  selectEarlierTasks,
  selectLaterTasks,
  selectTodaysTasks,
} from "../../Redux/selectors/tasks";
import { shiftTask } from "../../Redux/thunks/tasks";
import DragList from "../Components/Gestures/DragList";
import { useWording } from "../Components/hooks/appContext";
import { useMonths } from "../Components/hooks/useMonths";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import { useTaskEditing } from "../Components/Tasks/useTaskEditing";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import Hint from "../Components/Ui/Hint";
import IconButton from "../Components/Ui/IconButton";
import ListHeading from "../Components/Ui/ListHeading";
import EarlierRow from "./EarlierRow";
import LaterRow from "./LaterRow";
import TodayRow from "./TodayRow";
import TodaysProgress from "./TodaysProgress";

const selectTodaysIds = createSelector([selectTodaysTasks], (tasks) => [...tasks.keys()]);
const selectEarlierIds = createSelector([selectEarlierTasks], (tasks) => [...tasks.keys()]);
const selectLaterIds = createSelector([selectLaterTasks], (tasks) => [...tasks.keys()]);

const TasksPage = ({ navigation }: PageProps<"Tasks">) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const today = useAppSelector(selectLatestDay);
  const ids = useAppSelector(selectTodaysIds, shallowEqual);
  const earlierIds = useAppSelector(selectEarlierIds, shallowEqual);
  const laterIds = useAppSelector(selectLaterIds, shallowEqual);
  const isAllDone = useAppSelector(selectAreTasksDone);
  const total = ids.length;
  const firstLater = total + earlierIds.length;
  const { list, onScrollToIndexFailed, add, edit, dialog } = useTaskEditing(today, total);
  const [isReordering, setIsReordering] = useState(false);
  // History holds some of today only after a clock that ran ahead, so the list does not wait for it.
  useMonths("tasks", [today]);

  const reorderButton = total > 1 && (
    <IconButton
      icon={isReordering ? "check" : "swap-vertical"}
      label={t(isReordering ? "common.done" : "tasks.reorder")}
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <Page
      ownScroll
      title={t("tasks.title")}
      header={<TodaysProgress />}
      onBack={navigation.goBack}
      action={reorderButton}
      footer={<Button icon="plus" label={t("tasks.add")} onPress={add} />}
    >
      <DragList
        list={list}
        ids={ids}
        onDrop={(id, places) => dispatch(shiftTask(id, places))}
        data={[...ids, ...earlierIds, ...laterIds]}
        onScrollToIndexFailed={onScrollToIndexFailed}
        ListHeaderComponent={
          !total && firstLater + laterIds.length ? (
            <Hint centered>{t(isAllDone ? "tasks.allDoneText" : "tasks.noneToday")}</Hint>
          ) : null
        }
        ListEmptyComponent={
          isAllDone ? (
            <Hero filled icon="check" title={t("tasks.allDone")} text={t("tasks.allDoneText")} />
          ) : (
            <Hero icon="format-list-checks" title={t("tasks.emptyTitle")} text={t("tasks.emptyText")} />
          )
        }
        renderItem={({ item: id, index }) =>
          index < total ? (
            <TodayRow id={id} place={index + 1} total={total} isReordering={isReordering} onEdit={edit} />
          ) : index >= firstLater ? (
            <>
              {index === firstLater && <ListHeading title={t("tasks.later")} />}
              <LaterRow id={id} onEdit={edit} />
            </>
          ) : (
            <>
              {index === total && <ListHeading title={t("tasks.earlier")} />}
              <EarlierRow id={id} onEdit={edit} />
            </>
          )
        }
      />
      {dialog}
    </Page>
  );
};

export default TasksPage;

/*
Today's tasks in the user's order, and below them what is left from earlier days and what is to come.
*/
