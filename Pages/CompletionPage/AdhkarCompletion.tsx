import { blockTitle } from "../../Blocking/titles";
import { useWording } from "../Components/hooks";
import Page from "../Components/Page";
import type { CompletionProps } from "./completion";
import SkipButton from "./SkipButton";

const AdhkarCompletion = ({ block, header, onBack }: CompletionProps) => (
  <Page title={blockTitle(block, block.rule, useWording())} header={header} onBack={onBack}>
    <SkipButton block={block} />
  </Page>
);

export default AdhkarCompletion;
