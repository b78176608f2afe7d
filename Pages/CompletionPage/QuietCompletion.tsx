import type { Block } from "../../Blocking/blocks";
import type { OfType } from "../../Blocking/kinds/kinds";
import { worshipTitle } from "../../Blocking/titles";
import { useWording } from "../Components/hooks/appContext";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import Page from "../Components/Shell/Page";
import Hero from "../Components/Ui/Hero";
import type { CompletionProps } from "./completion";
import WaysOut from "./WaysOut";

const QuietCompletion = ({ block, header, onBack }: CompletionProps<OfType<Block, "quiet">>) => {
  const wording = useWording();
  const { t, moment } = wording;
  return (
    <Page
      title={block.name || t("common.appName")}
      header={header}
      onBack={onBack}
      footer={<WaysOut block={block} onDone={onBack} />}
    >
      <Hero
        icon={RULE_ICONS.quiet}
        size={168}
        title={worshipTitle(block, wording)}
        text={t("completion.quietText", { end: moment(block.expiresAt) })}
      />
    </Page>
  );
};

export default QuietCompletion;

/*
A quiet time asks for nothing, so this only says when it ends.
*/
