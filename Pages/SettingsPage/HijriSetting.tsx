import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { adjustHijri } from "../../Redux/thunks/hijri";
import { hijriDateFor, MAX_HIJRI_OFFSET } from "../../Timekeeping/hijri";
import SignedStepper from "../Components/Forms/SignedStepper";
import { useWording } from "../Components/hooks/appContext";
import { useToday } from "../Components/hooks/useToday";
import Section from "../Components/Ui/Section";

const HijriSetting = () => {
  const dispatch = useAppDispatch();
  const { t, hijri } = useWording();
  const today = useToday();
  const offset = useAppSelector(({ settings }) => settings.hijriOffset);
  return (
    <Section icon="moon-waning-crescent" title={t("settings.hijri")}>
      <SignedStepper
        label={t("settings.hijriOffset")}
        detail={t("settings.today", { date: hijri(hijriDateFor(today, offset)) })}
        value={offset}
        limit={MAX_HIJRI_OFFSET}
        onChange={(hijriOffset) => dispatch(adjustHijri({ hijriOffset }))}
      />
    </Section>
  );
};

export default HijriSetting;

/*
Moves the Hijri date to follow a local sighting.
*/
