import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import type { Routes } from "./routes";
import { useAppDispatch } from "../../../Redux/hooks";
import { useServices } from "../hooks/appContext";
import { followArrivals, type Destination } from "../../../Redux/thunks/arrivals";
import { showToast } from "../Ui/Toasts";
import { afterDialogs } from "../Ui/openDialogs";

/** `navigation` is null until it is ready. */
export const useArrivals = (navigation: NavigationContainerRef<Routes> | null, isLaunch: boolean) => {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    if (!navigation) return;
    const go = (to: Destination) => {
      if (to.screen === "Adhkar") navigation.navigate("Adhkar", { period: to.period });
      else if (to.screen === "Completion") navigation.navigate("Completion", { arrivedAt: clock.now() });
      else if (to.screen === "Reader") navigation.navigate("Reader", {});
      else navigation.navigate(to.screen);
    };
    const tell = (title: string) => showToast({ icon: "bell-outline", title });
    return dispatch(followArrivals(isLaunch, { show: (to) => afterDialogs(() => go(to)), tell }));
  }, [clock, dispatch, isLaunch, navigation]);
};

/*
Navigates to wherever the user came into the app for.
*/
