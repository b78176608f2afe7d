import type { Block } from "../../Blocking/blocks";
import { isActive, isBlocking, windowIdOf } from "../../Blocking/occurrence";
import { blockTitle } from "../../Blocking/titles";
import { endingOf } from "../../Blocking/usage";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectIsPrayed } from "../../Redux/selectors/prayers";
import { clockTimeAt } from "../../Timekeeping/zone";
import { useWording } from "../Components/hooks/appContext";
import { toggleMark } from "../Components/Prayers/usePrayerMark";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import Row from "../Components/Ui/Row";

const BlockRow = ({ block }: { block: Block }) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t, clock, joined } = wording;
  const ending = useAppSelector((state) => endingOf(block, (due) => selectIsPrayed(state, due)));
  const hasBegun = useAppSelector((state) => block.dueAt <= state.clock.now);
  const due = block.type === "prayer" && hasBegun ? block : undefined;

  // A prayer is never called missed, since the app cannot know that.
  const word = (due && ending === "missed" && "notConfirmed") || (due && ending === "completed" && "prayed") || ending;
  const rules = new Set(block.ids.map(windowIdOf)).size;
  const facts = joined(
    clock(clockTimeAt(block.zone, block.dueAt)),
    rules > 1 && t("usage.rules", { count: rules }),
    t(`usage.${word ?? (isBlocking(block) ? "active" : isActive(block) ? "open" : "ended")}`),
  );
  return (
    <Row
      star={RULE_ICONS[block.type]}
      filled={ending === "completed" || ending === "kept"}
      title={blockTitle(block, wording)}
      detail={due && ending !== "completed" ? `${facts}\n${t("usage.tapToMark")}` : facts}
      onPress={due && (() => dispatch(toggleMark(due)))}
    />
  );
};

export default BlockRow;

/*
One block of the chosen day, on the clock of the place where it ran, and how it ended.
*/
