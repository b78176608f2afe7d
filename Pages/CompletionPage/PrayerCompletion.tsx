import type { Block } from "../../Blocking/blocks";
import type { OfType } from "../../Blocking/kinds/kinds";
import { isActive } from "../../Blocking/occurrence";
import { blockTitle, worshipTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { useWording } from "../Components/hooks/appContext";
import PlaceNotice from "../Components/Notices/PlaceNotice";
import PrayedButton from "../Components/Prayers/PrayedButton";
import Page from "../Components/Shell/Page";
import { useRoutes } from "../Components/Shell/routes";
import Countdown from "../Components/Ui/Countdown";
import Hero from "../Components/Ui/Hero";
import Hint from "../Components/Ui/Hint";
import IconButton from "../Components/Ui/IconButton";
import AyahCard from "./AyahCard";
import CombineButton from "./CombineButton";
import type { CompletionProps } from "./completion";
import PrayerDone from "./PrayerDone";
import WaysOut from "./WaysOut";

const PrayerCompletion = (props: CompletionProps<OfType<Block, "prayer">>) => {
  const { block, header, onBack } = props;
  const { navigate } = useRoutes();
  const wording = useWording();
  const { t, time, moment } = wording;
  const hasBegun = useAppSelector(({ clock }) => block.dueAt <= clock.now);
  if (!isActive(block)) return <PrayerDone {...props} />;

  const [prayer, start] = [worshipTitle(block, wording), time(block.dueAt)];
  const footer = (
    <>
      <PrayedButton due={block} />
      <WaysOut block={block} onDone={onBack} />
    </>
  );
  const qibla = <IconButton icon="compass-outline" label={t("qibla.title")} onPress={() => navigate("Qibla")} />;

  return (
    <Page title={blockTitle(block, wording)} header={header} action={qibla} onBack={onBack} footer={footer}>
      <PlaceNotice />
      <Hero icon="mosque" title={t(hasBegun ? "completion.due" : "completion.soon", { prayer })}>
        {hasBegun ? (
          <Hint centered>
            {t(block.endsByItself ? "completion.beganAtMosque" : "completion.began", {
              start,
              end: moment(block.expiresAt),
            })}
          </Hint>
        ) : (
          <Countdown
            kind="small"
            tone="soft"
            centered
            to={block.dueAt}
            say={(duration) => t("completion.begins", { start, duration })}
          />
        )}
      </Hero>
      <AyahCard date={block.date} prayer={block.prayer} />
      <CombineButton block={block} />
    </Page>
  );
};

export default PrayerCompletion;

/*
"I prayed", once the prayer's time has begun.
*/
