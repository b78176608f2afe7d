import { useState, useSyncExternalStore } from "react";

import type { Block } from "../../Blocking/blocks";
import { useAppDispatch } from "../../Redux/hooks";
import { endBlocks } from "../../Redux/thunks/blocks";
import { SECOND } from "../../Timekeeping/days";
import Button from "../Components/Button";
import Confirm from "../Components/Confirm";
import { useServices, useWording } from "../Components/hooks";

interface SkipProps {
  block: Block;
}

const WAIT = 10 * SECOND;

const SkipDialog = ({ block, onClose }: SkipProps & { onClose: () => void }) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { clock } = useServices();
  const [readyAt] = useState(() => clock.elapsed() + WAIT);
  const seconds = useSyncExternalStore(clock.everySecond, () =>
    Math.max(0, Math.ceil((readyAt - clock.elapsed()) / SECOND)),
  );
  return (
    <Confirm
      title={t("completion.skipTitle")}
      text={t("completion.skipText")}
      action={seconds ? t("completion.wait", { seconds }) : t("completion.skip")}
      disabled={seconds > 0}
      onConfirm={() => dispatch(endBlocks(block.ids, "skipped"))}
      onCancel={onClose}
    />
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
