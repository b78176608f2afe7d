import { shallowEqual } from "react-redux";
import { useState } from "react";
import { StyleSheet } from "react-native";

import type { Block } from "../../../Blocking/blocks";
import { LAST_CALL, LATER_MINUTES } from "../../../Blocking/firmness";
import { isBlocking } from "../../../Blocking/occurrence";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectActiveBlocks, selectLater } from "../../../Redux/selectors/blocks";
import { postponeBlock } from "../../../Redux/thunks/blocks";
import { MINUTE } from "../../../Timekeeping/days";
import { useServices, useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";
import Button from "../Ui/Button";
import Dialog from "../Ui/Dialog";
import Hint from "../Ui/Hint";
import Label from "../Ui/Label";
import Problem from "../Ui/Problem";

interface LaterButtonProps {
  block: Block;
  kind?: "quiet" | "outline";
}

const LaterDialog = ({ block, onClose }: LaterButtonProps & { onClose: () => void }) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { clock } = useServices();
  const [status, attempt] = useAttempt();
  const allowed = useAppSelector((state) => selectLater(state, block, clock.now()).minutes, shallowEqual);
  const isPartial = useAppSelector((state) =>
    selectActiveBlocks(state).some((each) => {
      const { ids, minutes } = selectLater(state, each, clock.now());
      return isBlocking(each) && (ids.length < each.ids.length || minutes.length < allowed.length);
    }),
  );
  const postpone = (minutes: number) =>
    attempt(async () => (await dispatch(postponeBlock(block, minutes))) && onClose());

  // The block has been put off, so it is about to close.
  if (status === "busy" && !allowed.length) return null;

  return (
    <Dialog title={t("completion.later")} onClose={onClose}>
      <Label centered>{t("completion.laterText")}</Label>
      {LATER_MINUTES.map((count) => (
        <Button
          key={count}
          kind="plain"
          label={t("summary.minuteGoal", { count })}
          disabled={!allowed.includes(count)}
          onPress={() => postpone(count)}
        />
      ))}
      {allowed.length < LATER_MINUTES.length && (
        <Hint centered>{t("completion.laterLimit", { minutes: LAST_CALL / MINUTE })}</Hint>
      )}
      {isPartial && <Hint centered>{t("completion.laterPartial")}</Hint>}
      {block.firmness === "standard" && (
        <Hint centered>{t(block.later ? "completion.laterLast" : "completion.laterTwice")}</Hint>
      )}
      <Problem text={status === "failed" && t("completion.laterFailed")} />
      <Button kind="quiet" label={t("common.cancel")} busy={status === "busy"} onPress={onClose} />
    </Dialog>
  );
};

const LaterButton = ({ block, kind = "quiet" }: LaterButtonProps) => {
  const { t } = useWording();
  const [isAsking, setIsAsking] = useState(false);
  const isOffered = useAppSelector((state) => selectLater(state, block, state.clock.now).minutes.length > 0);
  return (
    <>
      {isOffered && (
        <Button kind={kind} label={t("completion.later")} style={styles.button} onPress={() => setIsAsking(true)} />
      )}
      {isAsking && <LaterDialog block={block} onClose={() => setIsAsking(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ button: { minWidth: 104 } });

export default LaterButton;

/*
Opens a block's apps for some minutes, where its firmness allows.
*/
