import { useState } from "react";

import { useWording } from "../Components/hooks/appContext";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import IconButton from "../Components/Ui/IconButton";
import PillTabs from "../Components/Ui/PillTabs";
import MonthView from "./MonthView";
import Timetable from "./Timetable";
import { useCalendar } from "./useCalendar";

const CalendarPage = ({ navigation, route }: PageProps<"Calendar">) => {
  const { t } = useWording();
  const timetableOf = route.params?.timetableOf;
  const calendar = useCalendar(timetableOf);
  const [showsTimetable, setShowsTimetable] = useState(!!timetableOf);

  return (
    <Page
      ownScroll
      title={t(showsTimetable ? "calendar.timetable" : "calendar.title")}
      onBack={showsTimetable && !timetableOf ? () => setShowsTimetable(false) : navigation.goBack}
      action={<IconButton icon="calendar-today" label={t("calendar.goToToday")} onPress={calendar.goToToday} />}
      tabs={
        <PillTabs
          options={(["gregorian", "hijri"] as const).map((value) => ({ value, label: t(`calendar.${value}`) }))}
          value={calendar.isHijri ? "hijri" : "gregorian"}
          onChange={(value) => calendar.setIsHijri(value === "hijri")}
        />
      }
    >
      {showsTimetable ? (
        <Timetable {...calendar} />
      ) : (
        <MonthView {...calendar} onTimetable={() => setShowsTimetable(true)} />
      )}
    </Page>
  );
};

export default CalendarPage;

/*
A month in both calendars: as a grid over the chosen day, or as a timetable.
*/
