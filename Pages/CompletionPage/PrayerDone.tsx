import type { Block } from "../../Blocking/blocks";
import type { OfType } from "../../Blocking/kinds/kinds";
import { blockTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { selectActiveBlocks, selectLift } from "../../Redux/selectors/blocks";
import { selectIsPrayed } from "../../Redux/selectors/prayers";
import { useWording } from "../Components/hooks/appContext";
import SyncNotice from "../Components/Notices/SyncNotice";
import PrayerStars from "../Components/Prayers/PrayerStars";
import Page from "../Components/Shell/Page";
import { useRoutes } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Card from "../Components/Ui/Card";
import Hero from "../Components/Ui/Hero";
import type { CompletionProps } from "./completion";
import OnwardButton from "./OnwardButton";

const PrayerDone = ({ block, onBack }: CompletionProps<OfType<Block, "prayer">>) => {
  const { navigate } = useRoutes();
  const wording = useWording();
  const { t } = wording;
  const isPrayed = useAppSelector((state) => selectIsPrayed(state, block));
  const [next] = useAppSelector(selectActiveBlocks);
  const lift = useAppSelector(selectLift);
  const standing = next
    ? t("completion.nextWaits", { worship: blockTitle(next, wording) })
    : lift === "failed"
      ? undefined
      : t(lift ? "completion.lifting" : "completion.nothing");

  const footer = (
    <>
      {isPrayed && (
        <Button kind="outline" icon="dots-circle" label={t("dhikr.tasbih")} onPress={() => navigate("Tasbih")} />
      )}
      <OnwardButton onDone={onBack} />
    </>
  );

  return (
    <Page title={blockTitle(block, wording)} onBack={onBack} footer={footer}>
      {lift === "failed" && <SyncNotice />}
      <Hero
        icon={isPrayed ? "check" : "link-variant"}
        filled={isPrayed}
        title={t(isPrayed ? "completion.accepted" : "completion.wasPutOff")}
        text={standing}
      />
      <Card>
        <PrayerStars date={block.date} />
      </Card>
    </Page>
  );
};

export default PrayerDone;

/*
Confirms a prayer, shows the day's five, and offers the tasbih before any block that follows.
*/
