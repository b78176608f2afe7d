import { useState } from "react";

import { DIGITS, inDigits } from "../../Language/numbers";
import { LANGUAGES, type Language } from "../../Language/wording";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectDigits } from "../../Redux/selectors/wording";
import { settingsChanged } from "../../Redux/slices/settings";
import { changeLanguage } from "../../Redux/thunks/data";
import Chips from "../Components/Forms/Chips";
import { useServices, useWording } from "../Components/hooks/appContext";
import Confirm from "../Components/Ui/Confirm";
import Hint from "../Components/Ui/Hint";
import Section from "../Components/Ui/Section";

const LanguageSetting = () => {
  const dispatch = useAppDispatch();
  const { t, language, isRtl } = useWording();
  // As after a kill between storing the language and turning the layout.
  const isMirrored = useServices().layout.isRtl !== isRtl;
  const digits = useAppSelector(selectDigits);
  const [asked, setAsked] = useState<Language | null>(null);

  return (
    <Section icon="translate" title={t("settings.language")}>
      <Chips
        columns={2}
        label={t("settings.language")}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        chosen={language}
        onPress={(chosen) => (chosen !== language || isMirrored) && setAsked(chosen)}
      />
      <Hint aria-hidden>{t("settings.digits")}</Hint>
      <Chips
        columns={2}
        label={t("settings.digits")}
        options={DIGITS.map((value) => ({ value, label: inDigits(123, value) }))}
        chosen={digits}
        onPress={(chosen) => dispatch(settingsChanged({ digits: chosen }))}
      />
      {asked && (
        <Confirm
          title={t("settings.reloadTitle")}
          text={t("settings.reloadText")}
          action={t("settings.reload")}
          onConfirm={() => {
            setAsked(null);
            void dispatch(changeLanguage(asked));
          }}
          onCancel={() => setAsked(null)}
        />
      )}
    </Section>
  );
};

export default LanguageSetting;

/*
The language, which changes after a reload prompt, and the digits.
*/
