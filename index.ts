import { createElement } from "react";

import { registerRootComponent } from "expo";
import { hide, preventAutoHideAsync } from "expo-splash-screen";

import App from "./App";
import { appFor } from "./Redux/store";
import { refreshInBackground } from "./Services/Phone/backgroundRefresh";
import { listenForLinks } from "./Services/Phone/links";
import { showRemindersInForeground } from "./Services/Phone/reminders";
import { services } from "./Services/Phone/services";

void preventAutoHideAsync();
void refreshInBackground(() => appFor(services).refresh());
void listenForLinks();
showRemindersInForeground();
registerRootComponent(() => createElement(App, { services, onReady: hide }));

/*
The iPhone's entry point: hands the real services to the screens and to background refresh.
*/
