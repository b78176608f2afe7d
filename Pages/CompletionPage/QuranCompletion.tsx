import { useState } from "react";
import { useStore } from "react-redux";

import type { Block } from "../../Blocking/blocks";
import type { OfType } from "../../Blocking/kinds/kinds";
import { selectOpeningFor } from "../../Redux/selectors/quranPositions";
import type { RootState } from "../../Redux/state";
import Mushaf from "../Components/Mushaf/Mushaf";
import type { CompletionProps } from "./completion";
import WaysOut from "./WaysOut";

const QuranCompletion = ({ block, header, onBack }: CompletionProps<OfType<Block, "quran">>) => {
  const store = useStore<RootState>();
  const [opening] = useState(() => selectOpeningFor(store.getState(), block));
  return (
    <Mushaf
      opening={opening}
      onBack={onBack}
      header={header}
      block={block}
      blockActions={<WaysOut block={block} onDone={onBack} />}
    />
  );
};

export default QuranCompletion;

/*
The reader with a block's timer or page count in view, and the ways out of it.
*/
