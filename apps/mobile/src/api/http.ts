import { randomUUID } from "expo-crypto";
import { sessions } from "../auth/sessions";
import { checkConnection } from "../net/connection";
import { serverUrl } from "../net/server-url";
import { HttpClient } from "./client";

export const http = new HttpClient({
  baseUrl: serverUrl,
  // On a phone Expo installs expo/fetch, which can stream, as the global.
  fetch: (url, init) => fetch(url, init),
  sessions,
  newKey: randomUUID,
  onSilence: checkConnection,
});
