import { QueryClientProvider } from "@tanstack/react-query";
import { Slot, SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { useOnline } from "../src/net/connection";
import { queryClient } from "../src/query/client";
import { startData } from "../src/query/start";
import { loadFonts } from "../src/ui/fonts";
import { OfflineContext } from "../src/ui/Offline";
import { ToastOutlet } from "../src/ui/toast";

export { Crashed as ErrorBoundary } from "../src/ui/Crashed";

void SplashScreen.preventAutoHideAsync();
const started = Promise.all([startData(), loadFonts()]);

export default function AppRoot(): ReactElement | null {
  const online = useOnline();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void started.then(() => setReady(true)).then(SplashScreen.hideAsync);
  }, []);
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <OfflineContext value={!online}>
        <StatusBar style="dark" />
        <Slot />
        <ToastOutlet />
      </OfflineContext>
    </QueryClientProvider>
  );
}
