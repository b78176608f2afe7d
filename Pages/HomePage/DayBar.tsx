import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../Theme";
import { useServices, useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import Line from "../Components/Ui/Line";
import ProgressBar from "../Components/Ui/ProgressBar";

interface End {
  name: string;
  at: number;
}

const STEPS = 100;

const DayBar = ({ from, to }: { from: End; to: End }) => {
  const { clock } = useServices();
  const { shortTime } = useWording();
  const share = useSyncExternalStore(
    clock.everySecond,
    () => Math.floor((STEPS * (clock.now() - from.at)) / (to.at - from.at)) / STEPS,
  );
  return (
    <View style={styles.bar}>
      <ProgressBar share={share} />
      <Line spread>
        {[from, to].map(({ name, at }) => (
          <Hint key={at}>{`${name} ${shortTime(at)}`.trim()}</Hint>
        ))}
      </Line>
    </View>
  );
};

const styles = StyleSheet.create({ bar: { gap: 2, marginTop: SPACE.m, marginHorizontal: SPACE.m } });

export default DayBar;

/*
How far the day has come between two of its times.
*/
