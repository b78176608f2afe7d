import type { ComponentType } from "react";
import type { CompletionProps } from "./completion";
import PrayerCompletion from "./PrayerCompletion";
import QuranCompletion from "./QuranCompletion";
import AdhkarCompletion from "./AdhkarCompletion";
import QuietCompletion from "./QuietCompletion";

import type { Block } from "../../Blocking/blocks";
import type { OfType, RuleType } from "../../Blocking/kinds/kinds";

const VIEWS: { [Type in RuleType]: ComponentType<CompletionProps<OfType<Block, Type>>> } = {
  prayer: PrayerCompletion,
  quran: QuranCompletion,
  morningAdhkar: AdhkarCompletion,
  eveningAdhkar: AdhkarCompletion,
  quiet: QuietCompletion,
};

const WorshipView = <Type extends RuleType>(props: CompletionProps<OfType<Block, Type>> & { type: Type }) => {
  const Own: ComponentType<CompletionProps<OfType<Block, Type>>> = VIEWS[props.type];
  return <Own {...props} />;
};

export default WorshipView;

/*
The view in which each kind of block is completed.
*/
