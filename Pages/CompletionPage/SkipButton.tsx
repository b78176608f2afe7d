import { useState, useSyncExternalStore } from "react";

import type { Block } from "../../Blocking/blocks";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectActiveBlocks } from "../../Redux/selectors/blocks";
import { endBlocks } from "../../Redux/thunks/blocks";
import { SECOND } from "../../Timekeeping/days";
import ToggleRow from "../Components/Forms/ToggleRow";
import { useServices, useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Confirm from "../Components/Ui/Confirm";

interface SkipProps {
  block: Block;
}

const WAIT = 10 * SECOND;

const SkipDialog = ({ block, onClose }: SkipProps & { onClose: () => void }) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { clock } = useServices();
  const active = useAppSelector(selectActiveBlocks);
  const [skipsAll, setSkipsAll] = useState(false);
  const ids = (skipsAll ? active : [block]).flatMap((each) => each.ids);
  const [readyAt] = useState(() => clock.elapsed() + WAIT);
  const seconds = useSyncExternalStore(clock.everySecond, () =>
    Math.max(0, Math.ceil((readyAt - clock.elapsed()) / SECOND)),
  );
  return (
    <Confirm
      title={t("completion.skipTitle")}
      text={t(active.length > 1 ? "completion.skipOneText" : "completion.skipText")}
      action={seconds ? t("completion.wait", { seconds }) : t("completion.skip")}
      disabled={seconds > 0}
      onConfirm={() => dispatch(endBlocks(ids, "skipped"))}
      onCancel={onClose}
    >
      {active.length > 1 && <ToggleRow label={t("completion.skipAll")} value={skipsAll} onChange={setSkipsAll} />}
    </Confirm>
  );
};

const SkipButton = ({ block }: SkipProps) => {
  const { t } = useWording();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button kind="quiet" label={t("completion.cannot")} onPress={() => setIsAsking(true)} />
      {isAsking && <SkipDialog block={block} onClose={() => setIsAsking(false)} />}
    </>
  );
};

export default SkipButton;

/*
The honest way out of any block: a short wait, then a confirmation.
*/
