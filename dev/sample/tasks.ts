import type { Language } from "../../Language/wording";
import { monthName } from "../../Redux/slices/history";
import type { Routine, Task, TasksState } from "../../Redux/slices/tasks";
import type { Documents } from "../../Redux/storage/format";
import { addDays, monthOf, type Day } from "../../Timekeeping/days";

interface SampleTasks {
  today: Day;
  language: Language;
  /** Today's list, its two daily tasks included. */
  todayCount: number;
  /** Done tasks in history. */
  pastCount: number;
}

const DAILY = [
  { en: "Walk for twenty minutes", ar: "المشي عشرين دقيقة", dueTime: "asr" },
  { en: "Revise Surat al-Mulk", ar: "مراجعة سورة الملك", dueTime: "21:30" },
];

const TITLES = {
  en: ["Call Mum", "Buy dates and milk", "Send the report", "Visit Uncle Yusuf", "Pay the bills", "Water the plants"],
  ar: ["الاتصال بالوالدة", "شراء تمر وحليب", "إرسال التقرير", "زيارة العم يوسف", "سداد الفواتير", "سقي النباتات"],
};

const PAST_PER_DAY = 5;

export const sampleTasks = ({ today, language, todayCount, pastCount }: SampleTasks): Documents => {
  const task = (kind: string, index: number, daysAgo: number, done: boolean): Task => ({
    id: `${kind}-${index}`,
    title: TITLES[language][index % TITLES[language].length] ?? "",
    dueTime: index % 3 ? null : `${16 + (index % 5)}:00`,
    repeatDaily: false,
    done,
    date: addDays(today, -daysAgo),
    sortIndex: DAILY.length + index,
  });

  const routines = DAILY.slice(0, todayCount).map((daily, sortIndex): Routine => ({
    id: `daily-${sortIndex}`,
    title: daily[language],
    dueTime: daily.dueTime,
    sortIndex,
    from: today,
    until: null,
  }));
  const todays = Array.from({ length: todayCount - routines.length }, (_, index) =>
    task("today", index, 0, index % 4 === 1),
  );
  const tasks: TasksState = { live: [...todays, task("earlier", 4, 1, false), task("earlier", 5, 3, false)], routines };

  const months: Record<string, Task[]> = {};
  for (let index = 0; index < pastCount; index++) {
    const past = task("past", index, 2 + Math.floor(index / PAST_PER_DAY), true);
    (months[monthName("tasks", monthOf(past.date))] ??= []).push(past);
  }
  return { tasks, ...months };
};

/*
Made-up tasks: today's list, two left from earlier days, and a history.
*/
