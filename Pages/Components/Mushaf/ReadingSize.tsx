import { prayerAyah } from "../../../Content/Quran/prayerAyat";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { settingsChanged } from "../../../Redux/slices/settings";
import { READING_SIZE } from "../../../Theme";
import Slider from "../Forms/Slider";
import { useWording } from "../hooks/appContext";
import { usePaper } from "../hooks/usePaper";
import Card from "../Ui/Card";
import Scripture from "./Scripture";

const ReadingSize = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { paper } = usePaper();
  const size = useAppSelector(({ settings }) => settings.readingSize);
  return (
    <>
      <Slider
        label={t("settings.readingSize")}
        value={size}
        min={READING_SIZE.min}
        max={READING_SIZE.max}
        onChange={(readingSize) => dispatch(settingsChanged({ readingSize }))}
      />
      <Card style={{ backgroundColor: paper }}>
        <Scripture>{prayerAyah(0).text}</Scripture>
      </Card>
    </>
  );
};

export default ReadingSize;

/*
Sets the size of scripture, with a live preview.
*/
