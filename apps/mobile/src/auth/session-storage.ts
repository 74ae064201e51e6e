import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { SessionStorage } from "../api/session-store";

const key = "session";

export const sessionStorage: SessionStorage = {
  read: () => getItemAsync(key),
  write: (value) => (value === null ? deleteItemAsync(key) : setItemAsync(key, value)),
  exclusively: (work) => work(),
};
