import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "react-redux";
import type { Routes } from "./routes";
import { useAppDispatch } from "../../../Redux/hooks";
import { useServices } from "../hooks/appContext";
import { followArrivals, type Destination } from "../../../Redux/thunks/arrivals";
import { showToast } from "../Ui/Toasts";
import { afterDialogs } from "../Ui/openDialogs";
import type { RootState } from "../../../Redux/state";
import { selectIsBlockWaiting } from "../../../Redux/selectors/blocks";

/** Answers whether the launch is still likely to lead to a block. */
export const useArrivals = (navigation: NavigationContainerRef<Routes>, isLaunch: boolean) => {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const store = useStore<RootState>();
  const [isUndecided, setIsUndecided] = useState(() => isLaunch && selectIsBlockWaiting(store.getState()));

  useEffect(() => {
    const go = (to: Destination) => {
      if (to.screen === "Adhkar") navigation.navigate("Adhkar", { period: to.period });
      else if (to.screen === "Completion") navigation.navigate("Completion", { arrivedAt: clock.now() });
      else if (to.screen === "Reader") navigation.navigate("Reader", {});
      else navigation.navigate(to.screen);
    };
    const tell = (title: string) => showToast({ icon: "bell-outline", title });
    const show = (to: Destination) => afterDialogs(() => go(to));
    return dispatch(followArrivals(isLaunch, { show, tell, onLaunched: () => setIsUndecided(false) }));
  }, [clock, dispatch, isLaunch, navigation]);

  return isUndecided;
};

/*
Navigates to wherever the user came into the app for.
*/
