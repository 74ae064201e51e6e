import type { SessionStorage } from "../api/session-store";

const key = "session";

export const sessionStorage: SessionStorage = {
  read: async () => localStorage.getItem(key),
  write: async (value) => (value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value)),
  // Browsers give no locks to plain HTTP beyond loopback, where the sample office may run.
  exclusively: async (work) => (navigator.locks ? navigator.locks.request(key, work) : work()),
  watch: (listener) => addEventListener("storage", (event) => event.key === key && listener()),
};
