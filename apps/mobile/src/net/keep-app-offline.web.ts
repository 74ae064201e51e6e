const afterFirstScreenMs = 2_000;

/** Has the browser save the whole app, so that it reloads with no connection. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  const base = process.env.EXPO_BASE_URL;
  setTimeout(() => {
    // Browsers refuse this on plain HTTP and in some private windows, and the app then needs its connection.
    navigator.serviceWorker?.register(`${base}/sw.js`, { scope: base }).catch(() => undefined);
  }, afterFirstScreenMs);
}
