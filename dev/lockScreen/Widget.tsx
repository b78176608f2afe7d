import type { WidgetFamily } from "expo-widgets";
import { useSyncExternalStore } from "react";

import { clock } from "../phone/clock";
import { usePhone } from "../phone/state";
import { drawWidget } from "./widgetRuntime";

const MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };

const Widget = ({ family }: { family: WidgetFamily }) => {
  const { widgets } = usePhone();
  const entry = useSyncExternalStore(
    clock.everySecond,
    () => widgets.findLast(({ at }) => at <= clock.now()) ?? widgets[0],
  );
  return (
    <div className="widget" data-family={family} dir="ltr">
      {drawWidget(entry ? { face: entry.face, isReversed: entry.face.isRtl } : {}, {
        widgetFamily: family,
        widgetContentMargins: MARGINS,
      })}
    </div>
  );
};

export default Widget;

/*
One widget at the timeline's current entry, on a phone whose own language runs left to right.
*/
