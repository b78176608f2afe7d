import { FIRMNESS, FIRMNESSES } from "../../Blocking/firmness";
import { MINUTE, SECOND } from "../../Timekeeping/days";
import Chips from "../Components/Forms/Chips";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import EditorRow from "./EditorRow";
import type { DraftProps } from "./useDraft";

const FirmnessRow = ({ rule: { firmness, locksPhone }, change }: DraftProps) => {
  const { t } = useWording();
  const { skipWait, prayedAfter } = FIRMNESS[firmness];
  return (
    <EditorRow label={t("editor.firmness")} value={t(`editor.${firmness}`)}>
      <Chips
        label={t("editor.firmness")}
        options={FIRMNESSES.map((value) => ({ value, label: t(`editor.${value}`) }))}
        chosen={firmness}
        onPress={(chosen) => change({ firmness: chosen })}
      />
      <Hint>{t(`editor.${firmness}Hint`, { seconds: skipWait / SECOND, minutes: prayedAfter / MINUTE })}</Hint>
      {firmness === "firm" && (
        <ToggleRow
          label={t("editor.locksPhone")}
          value={locksPhone}
          onChange={(locks) => change({ locksPhone: locks })}
        />
      )}
    </EditorRow>
  );
};

export default FirmnessRow;

/*
Gentle, Standard or Firm, and what each means.
*/
