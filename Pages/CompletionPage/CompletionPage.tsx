import { useState } from "react";
import AllClear from "./AllClear";
import WorshipView from "./WorshipView";

import type { Block } from "../../Blocking/blocks";
import { kindOf } from "../../Blocking/kinds/kinds";
import { isActive, isPostponed } from "../../Blocking/occurrence";
import type { Worship } from "../../Blocking/pause";
import { blockTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { selectActiveBlocks, selectBlockByKey, selectBlockingBlock, selectLift } from "../../Redux/selectors/blocks";
import { selectNow } from "../../Redux/selectors/clock";
import Chips from "../Components/Forms/Chips";
import { useWording } from "../Components/hooks/appContext";
import SyncNotice from "../Components/Notices/SyncNotice";
import type { PageProps } from "../Components/Shell/routes";
import Hint from "../Components/Ui/Hint";

/** Whether a block that is over stays on screen: a prayer to be confirmed, and a text so that nobody is stopped in mid-ayah. */
const STAYS: Record<Worship, (block: Block, now: number) => boolean> = {
  prayer: ({ state, expiresAt }, now) => state === "completed" && now < expiresAt,
  quran: ({ state }) => state !== "skipped",
  adhkar: ({ state }) => state === "expired",
  quiet: () => false,
};

const CompletionPage = ({ navigation, route: { params } }: PageProps<"Completion">) => {
  const wording = useWording();
  const { t, time } = wording;
  const active = useAppSelector(selectActiveBlocks);
  const blocking = useAppSelector(selectBlockingBlock);
  const now = useAppSelector(selectNow);
  const hasLiftFailed = useAppSelector((state) => selectLift(state) === "failed");
  const [shown, setShown] = useState({ params, key: params.blockKey });
  const last = useAppSelector((state) => selectBlockByKey(state, shown.key));
  const show = (key: string | undefined) => setShown({ params, key });

  const block = last && (isActive(last) || STAYS[kindOf(last).worship](last, now)) ? last : active[0];
  // Someone who comes back into the app has left a finished block behind.
  if (params !== shown.params) show(params.blockKey ?? (last && isActive(last) ? last.key : undefined));
  else if (block && block.key !== shown.key) show(block.key);

  const onBack = () => navigation.goBack();
  if (!block) return <AllClear isCompleted={last?.state === "completed"} onBack={onBack} />;

  const hasOthers = active.some(({ key }) => key !== block.key);
  const note = isActive(block)
    ? block.later &&
      isPostponed(block, now) &&
      t(blocking ? "completion.waitsUntil" : "completion.openUntil", { time: time(block.later.until) })
    : block.state === "expired"
      ? t("completion.ranOut")
      : blocking && t("home.blockedFor", { worship: blockTitle(blocking, wording) });
  const header = (hasOthers || hasLiftFailed || !!note) && (
    <>
      {hasOthers && (
        <Chips
          scrolls
          label={t("completion.blocks")}
          options={active.map((each) => ({ value: each.key, label: blockTitle(each, wording) }))}
          chosen={block.key}
          onPress={show}
        />
      )}
      {!!note && (
        <Hint role="status" centered>
          {note}
        </Hint>
      )}
      {hasLiftFailed && <SyncNotice />}
    </>
  );
  return <WorshipView key={block.key} type={block.type} block={block} header={header} onBack={onBack} />;
};

export default CompletionPage;

/*
Shows one running block at a time, and moves to the next when it ends.
*/
