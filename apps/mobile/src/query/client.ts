import { QueryClient } from "@tanstack/react-query";
import { RequestFailure } from "../api/errors";

const readRetries = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      retry: (failures, error) =>
        error instanceof RequestFailure && error.transient && failures < readRetries,
    },
    // "always" lets a write fail at once when offline; the default would hold it and send it on reconnect.
    mutations: { networkMode: "always", retry: false },
  },
});
