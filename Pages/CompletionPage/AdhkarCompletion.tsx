import { blockTitle } from "../../Blocking/titles";
import AdhkarReading from "../Components/Adhkar/AdhkarReading";
import { useWording } from "../Components/hooks/appContext";
import type { CompletionProps } from "./completion";
import SkipButton from "./SkipButton";

const AdhkarCompletion = ({ block, header, onBack }: CompletionProps) => (
  <AdhkarReading
    period={block.type === "morningAdhkar" ? "morning" : "evening"}
    set={block.rule?.adhkarSet ?? "short"}
    title={blockTitle(block, block.rule, useWording())}
    header={header}
    onBack={onBack}
    footer={<SkipButton block={block} />}
  />
);

export default AdhkarCompletion;

/*
The set that an adhkar block waits for. The block ends by itself once every item is read.
*/
