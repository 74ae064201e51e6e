import { type QueryKey, useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import type { RequestFailure } from "../api/errors";

export type Write<Input, Answer> = UseMutationResult<Answer, RequestFailure, Input>;

interface WriteOptions<Input, Answer> {
  /** Reloaded after a refusal too, since that often means the screen was out of date. */
  refreshes?: QueryKey[];
  onSuccess?: (answer: Answer, input: Input) => unknown;
}

/** A change on the server: sent once, now, and never queued. */
export function useWrite<Input = void, Answer = unknown>(
  send: (input: Input) => Promise<Answer>,
  { refreshes = [], onSuccess }: WriteOptions<Input, Answer> = {},
): Write<Input, Answer> {
  const client = useQueryClient();
  return useMutation<Answer, RequestFailure, Input>({
    mutationFn: (input) => send(input),
    onSuccess: (answer, input) => onSuccess?.(answer, input),
    onSettled: () => {
      for (const queryKey of refreshes) void client.invalidateQueries({ queryKey });
    },
  });
}

/** Makes writes of several calls that all refresh the same queries. */
export function useWrites(refreshes: QueryKey[]): (send: () => Promise<unknown>) => Promise<unknown> {
  return useWrite((send: () => Promise<unknown>) => send(), { refreshes }).mutateAsync;
}
