import "./idleCallbacks";

import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";

import { launchWhenOpened } from "./phone/runs";
import { phoneServices } from "./phone/services";
import { loadPhone } from "./phone/state";
import Preview from "./Preview";
import "./preview.css";

// Screens that are not showing leave the page, as they do on an iPhone.
enableScreens();

void loadPhone().then(({ isRtl }) => {
  document.documentElement.dir = isRtl ? "rtl" : "ltr";
  document.documentElement.lang = isRtl ? "ar" : "en";
  const pretend = phoneServices();
  launchWhenOpened(pretend.services);
  registerRootComponent(() => <Preview {...pretend} />);
});

/*
The preview's entry point: hands a pretend phone's services to the real app.
*/
