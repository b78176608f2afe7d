import { memo } from "react";

import type { Block } from "../../Blocking/blocks";
import { blockTitle } from "../../Blocking/titles";
import { useWording } from "../Components/hooks/appContext";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import Row from "../Components/Ui/Row";
import { standingOf } from "./standing";
import { useMark } from "./useMark";

interface BlockRowProps {
  block: Block;
}

const BlockRow = ({ block }: BlockRowProps) => {
  const wording = useWording();
  const { t, time, joined } = wording;
  const mark = useMark(block);
  const facts = joined(
    time(block.dueAt),
    block.ids.length > 1 && t("usage.rules", { count: block.ids.length }),
    t(`usage.${standingOf(block)}`),
  );
  return (
    <Row
      star={RULE_ICONS[block.type]}
      filled={block.state === "completed"}
      title={blockTitle(block, block.rule, wording)}
      detail={mark ? `${facts}\n${t(mark.isSet ? "usage.tapToUnmark" : "usage.tapToMark")}` : facts}
      onPress={mark?.toggle}
    />
  );
};

export default memo(BlockRow);

/*
One block of the chosen day, and how it ended.
*/
