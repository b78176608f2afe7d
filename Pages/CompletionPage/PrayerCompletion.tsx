import { StyleSheet } from "react-native";

import type { Block } from "../../Blocking/blocks";
import type { OfType } from "../../Blocking/kinds/kinds";
import { blockTitle, worshipTitle } from "../../Blocking/titles";
import { prayerAyah } from "../../Content/Quran/prayerAyat";
import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { endBlocks } from "../../Redux/thunks/blocks";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Scripture from "../Components/Mushaf/Scripture";
import PlaceNotice from "../Components/Notices/PlaceNotice";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import Card from "../Components/Ui/Card";
import Countdown from "../Components/Ui/Countdown";
import Hero from "../Components/Ui/Hero";
import Hint from "../Components/Ui/Hint";
import type { CompletionProps } from "./completion";
import SkipButton from "./SkipButton";

const PrayerCompletion = ({ block, header, onBack }: CompletionProps<OfType<Block, "prayer">>) => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t, time, moment } = wording;
  const { text } = usePalette();
  const hasBegun = useAppSelector(({ clock }) => block.dueAt <= clock.now);
  const [prayer, start] = [worshipTitle(block, wording), time(block.dueAt)];

  const footer = (
    <>
      <Button
        label={t("completion.prayed")}
        disabled={!hasBegun}
        onPress={() => dispatch(endBlocks(block.ids, "completed"))}
      />
      <SkipButton block={block} />
    </>
  );

  return (
    <Page title={blockTitle(block, block.rule, wording)} header={header} onBack={onBack} footer={footer}>
      <PlaceNotice />
      <Hero icon="mosque" size={168} title={t(hasBegun ? "completion.due" : "completion.soon", { prayer })}>
        {hasBegun ? (
          <Hint centered>{t("completion.began", { start, end: moment(block.expiresAt) })}</Hint>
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
      <Card>
        <Scripture style={[styles.ayah, { color: text }]}>{prayerAyah(0).text}</Scripture>
        <Hint centered>{t("completion.ayahSource", { ayah: 238 })}</Hint>
      </Card>
    </Page>
  );
};

const styles = StyleSheet.create({ ayah: { fontSize: 21, lineHeight: 52 } });

export default PrayerCompletion;

/*
"I prayed", once the prayer's time has begun.
*/
