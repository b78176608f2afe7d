import type { Block } from "../../Blocking/blocks";
import { PERIOD_OF, type AdhkarType } from "../../Blocking/kinds/adhkar";
import type { OfType } from "../../Blocking/kinds/kinds";
import { blockTitle } from "../../Blocking/titles";
import AdhkarReading from "../Components/Adhkar/AdhkarReading";
import { useWording } from "../Components/hooks/appContext";
import type { CompletionProps } from "./completion";
import WaysOut from "./WaysOut";

const AdhkarCompletion = ({ block, header, onBack }: CompletionProps<OfType<Block, AdhkarType>>) => (
  <AdhkarReading
    period={PERIOD_OF[block.type]}
    set={block.rule?.type === block.type ? block.rule.adhkarSet : "short"}
    title={blockTitle(block, useWording())}
    header={header}
    onBack={onBack}
    footer={<WaysOut block={block} onDone={onBack} />}
  />
);

export default AdhkarCompletion;

/*
The set that an adhkar block waits for. The block ends by itself once every item is read.
*/
