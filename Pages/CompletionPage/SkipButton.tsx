import { useState } from "react";

import type { Block } from "../../Blocking/blocks";
import { firmest, FIRMNESS } from "../../Blocking/firmness";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectActiveBlocks } from "../../Redux/selectors/blocks";
import { skipBlocks } from "../../Redux/thunks/blocks";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useWording } from "../Components/hooks/appContext";
import PatientConfirm from "../Components/Rules/PatientConfirm";
import Button from "../Components/Ui/Button";

interface SkipProps {
  block: Block;
}

const SkipDialog = ({ block, onClose }: SkipProps & { onClose: () => void }) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const active = useAppSelector(selectActiveBlocks);
  const [skipsAll, setSkipsAll] = useState(false);
  const blocks = skipsAll ? active : [block];

  return (
    <PatientConfirm
      title={t("completion.skipTitle")}
      text={t(active.length > 1 ? "completion.skipOneText" : "completion.skipText")}
      action={t("completion.skip")}
      wait={FIRMNESS[firmest(blocks.map(({ firmness }) => firmness))].skipWait}
      onConfirm={() => dispatch(skipBlocks(blocks.flatMap(({ ids }) => ids)))}
      onCancel={onClose}
    >
      {active.length > 1 && <ToggleRow label={t("completion.skipAll")} value={skipsAll} onChange={setSkipsAll} />}
    </PatientConfirm>
  );
};

const SkipButton = ({ block }: SkipProps) => {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        kind="quiet"
        label={t("completion.cannot")}
        onPress={() => (FIRMNESS[block.firmness].skipWait ? setIsAsking(true) : dispatch(skipBlocks(block.ids)))}
      />
      {isAsking && <SkipDialog block={block} onClose={() => setIsAsking(false)} />}
    </>
  );
};

export default SkipButton;

/*
The honest way out of any block: a short wait, then a confirmation.
*/
