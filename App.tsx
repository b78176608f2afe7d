import { useEffect, useState } from "react";

// Libraries
import { loadAsync } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

// Ours
import { FONT_FILES } from "./Fonts";
import Navigation from "./Navigation";
import RestoredPage from "./Pages/BackupPage/RestoredPage";
import ReturnToast from "./Pages/CompletionPage/ReturnToast";
import TapCover from "./Pages/Components/Gestures/TapCover";
import AppProvider from "./Pages/Components/Shell/AppProvider";
import Toasts from "./Pages/Components/Ui/Toasts";
import OnboardingPage from "./Pages/OnboardingPage/OnboardingPage";
import PurchaseSheet from "./Pages/PurchasePage/PurchaseSheet";
import CrashGuard from "./Pages/RecoveryPage/CrashGuard";
import StoragePage from "./Pages/RecoveryPage/StoragePage";
import UnsavedNotice from "./Pages/RecoveryPage/UnsavedNotice";
import { useAppSelector } from "./Redux/hooks";
import { appFor } from "./Redux/store";
import type { Services } from "./Services/services";

interface AppProps {
  services: Services;
  /** Called once there is a screen to show. */
  onReady?: () => void;
}

/** They begin in the first render, and not after it, so that they load while the store is built. */
const useIsLoadingFonts = () => {
  const [loading] = useState(() => Promise.allSettled([loadAsync(FONT_FILES)]));
  const [isLoading, setIsLoading] = useState(true);
  useEffect(() => void loading.then(() => setIsLoading(false)), [loading]);
  return isLoading;
};

const Screens = ({ isLoadingFonts, onReady }: Pick<AppProps, "onReady"> & { isLoadingFonts: boolean }) => {
  const status = useAppSelector(({ storage }) => storage.status);
  const isOnboarded = useAppSelector(({ settings }) => settings.isOnboarded);
  const isOfferOpen = useAppSelector(({ offer }) => offer.isOpen);
  const isJustRestored = useAppSelector(({ recovery }) => recovery.isJustRestored);
  const [isLaunch, setIsLaunch] = useState(true);
  if (isLaunch && status === "ready" && !isOnboarded) setIsLaunch(false);
  const isWaiting = status === "loading" || isLoadingFonts;

  useEffect(() => {
    if (!isWaiting) onReady?.();
  }, [isWaiting, onReady]);

  if (isWaiting) return null;
  return (
    <>
      <CrashGuard>
        {status !== "ready" ? (
          <StoragePage status={status} />
        ) : isJustRestored ? (
          <RestoredPage />
        ) : isOnboarded ? (
          <Navigation isLaunch={isLaunch} />
        ) : (
          <OnboardingPage />
        )}
        {isOfferOpen && <PurchaseSheet />}
      </CrashGuard>
      <UnsavedNotice />
      <Toasts />
      <ReturnToast />
      <TapCover />
    </>
  );
};

const App = ({ services, onReady }: AppProps) => {
  const isLoadingFonts = useIsLoadingFonts();
  const { store, refresh } = appFor(services);
  useEffect(() => void refresh(), [refresh]);

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <AppProvider services={services}>
            <Screens isLoadingFonts={isLoadingFonts} onReady={onReady} />
          </AppProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

/*
The app around whichever services it is handed: providers, fonts, and what shows over every screen.
*/
