import { useState } from "react";

import type { Block } from "../../Blocking/blocks";
import { FIRMNESS } from "../../Blocking/firmness";
import type { OfType } from "../../Blocking/kinds/kinds";
import { worshipTitle } from "../../Blocking/titles";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectMarkableAt } from "../../Redux/selectors/prayers";
import { markCombined, putOffPrayer } from "../../Redux/thunks/prayers";
import { COMBINES_WITH } from "../../Worship/prayers";
import { useWording } from "../Components/hooks/appContext";
import PatientConfirm from "../Components/Rules/PatientConfirm";
import Button from "../Components/Ui/Button";

const CombineButton = ({ block }: { block: OfType<Block, "prayer"> }) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t } = wording;
  const [isAsking, setIsAsking] = useState(false);
  const isMarkable = useAppSelector((state) => selectMarkableAt(state, block) <= state.clock.now);
  const partner = COMBINES_WITH[block.prayer];
  if (!partner) return null;
  const names = { first: worshipTitle(block, wording), second: t(`worship.${partner}`) };

  return (
    <>
      <Button
        kind="quiet"
        icon="link-variant"
        label={t("completion.combine", names)}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <PatientConfirm
          title={t("completion.combine", names)}
          text={t("completion.combineText")}
          action={t("completion.putOff", names)}
          wait={FIRMNESS[block.firmness].changeWait}
          onConfirm={() => dispatch(putOffPrayer(block))}
          onCancel={() => setIsAsking(false)}
        >
          <Button
            kind="plain"
            label={t("completion.prayedBoth", names)}
            disabled={!isMarkable}
            onPress={() => dispatch(markCombined(block))}
          />
        </PatientConfirm>
      )}
    </>
  );
};

export default CombineButton;

/*
Records the user's choice to combine Dhuhr with Asr, or Maghrib with Isha. It gives no ruling.
*/
