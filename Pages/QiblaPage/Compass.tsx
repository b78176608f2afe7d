import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCompass } from "./useCompass";
import Dial from "./Dial";

import { useAppDispatch } from "../../Redux/hooks";
import { findPlace } from "../../Redux/thunks/travel";
import { SPACE } from "../../Theme";
import { turnBetween } from "../../Timekeeping/globe";
import { useServices, useWording } from "../Components/hooks/appContext";
import { useAnnouncement } from "../Components/hooks/useAnnouncement";
import Button from "../Components/Ui/Button";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Notice from "../Components/Ui/Notice";

interface CompassProps {
  qibla: number;
}

const Compass = ({ qibla }: CompassProps) => {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [wasRefused, setWasRefused] = useState(false);
  const reading = useCompass(qibla);
  const live = typeof reading === "object" ? reading : undefined;
  const degrees = Math.round(qibla) % 360;

  const side = live && turnBetween(live.degrees, qibla) < 0 ? "left" : "right";
  const guidance = live && t(`qibla.${live.isPoor ? "poor" : live.isAligned ? "aligned" : side}`);
  useAnnouncement(guidance);

  const ask = () =>
    dispatch(findPlace()).then(
      (fix) => setWasRefused(!fix),
      () => setWasRefused(false),
    );

  return (
    <>
      <View style={styles.compass}>
        <Dial qibla={qibla} heading={live?.degrees ?? 0} isAligned={live?.isAligned} isPoor={live?.isPoor} />
        <View accessible>
          <Label kind="title" tone={live?.isAligned ? "accent" : "text"} centered>
            {guidance ?? t("qibla.degrees", { degrees })}
          </Label>
          <Label tone="soft" centered>
            {live ? t("qibla.bearing", { degrees }) : t("qibla.fromNorth")}
          </Label>
        </View>
      </View>
      {reading === "waiting" && <Hint centered>{t("qibla.waiting")}</Hint>}
      {live &&
        (live.isPoor ? <Notice icon="magnet" text={t("qibla.poorText")} /> : <Hint centered>{t("qibla.hold")}</Hint>)}
      {reading === "noSensor" && (
        <Notice icon="compass-off-outline" title={t("qibla.noSensor")} text={t("qibla.noSensorText")} />
      )}
      {reading === "needsLocation" && (
        <Notice icon="compass-outline" text={t("qibla.needsLocation")}>
          <Button
            compact
            label={t(wasRefused ? "common.openSettings" : "qibla.useCompass")}
            onPress={wasRefused ? device.openSettings : ask}
          />
        </Notice>
      )}
    </>
  );
};

const styles = StyleSheet.create({ compass: { flexGrow: 1, gap: SPACE.m, paddingTop: SPACE.s } });

export default Compass;

/*
The dial, which way to turn, and how far the reading can be trusted.
*/
