import AsyncStorage from "@react-native-async-storage/async-storage";

import { alarms } from "../../modules/alarm";
import { screenTime } from "../../modules/screen-time";
import { purchases } from "../../modules/store-billing";
import type { Services } from "../services";
import { clock } from "./clock";
import { device } from "./device";
import { files } from "./files";
import { haptics } from "./haptics";
import { layout } from "./layout";
import { links } from "./links";
import { location } from "./location";
import { reminders } from "./reminders";
import TimePicker from "./TimePicker";
import { widgets } from "./widgets";

export const services: Services = {
  screenTime,
  purchases,
  reminders,
  alarms,
  widgets,
  links,
  storage: AsyncStorage,
  files,
  clock,
  device,
  location,
  haptics,
  layout,
  TimePicker,
};

/*
Gathers the iPhone's parts into the services that the app takes.
*/
