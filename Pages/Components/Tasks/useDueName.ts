import { prayerOf } from "../../../Timekeeping/dueTime";
import { useWording } from "../hooks/appContext";

export const useDueName = () => {
  const { t, clock } = useWording();
  return (dueTime: string): string => {
    const prayer = prayerOf(dueTime);
    return prayer ? t("tasks.after", { prayer: t(`worship.${prayer}`) }) : clock(dueTime);
  };
};

/*
"4:30 AM" or "After Asr".
*/
