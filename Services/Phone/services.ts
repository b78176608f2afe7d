import AsyncStorage from "@react-native-async-storage/async-storage";

import { screenTime } from "../../modules/screen-time";
import { purchases } from "../../modules/store-billing";
import type { Services } from "../services";
import { clock } from "./clock";
import { device } from "./device";
import { files } from "./files";
import { haptics } from "./haptics";
import { layout } from "./layout";
import { location } from "./location";
import { reminders } from "./reminders";
import TimePicker from "./TimePicker";

export const services: Services = {
  screenTime,
  purchases,
  reminders,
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
