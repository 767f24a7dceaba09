import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/state/app-state-provider";

import { CERTIFICATES_QUERY_KEY } from "./use-certificates";

/** Runs an operation that may add, lock or remove a key, then lists the certificates again. */
export function useKeyOperation<Input = void>(
  runOperation: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  return useMutation({
    mutationFn: runOperation,
    // The input holds a PIN or a password, which must not stay in the mutation cache.
    gcTime: 0,
    onSuccess: () => haptics.playFeedback("success"),
    onError: () => haptics.playFeedback("error"),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [CERTIFICATES_QUERY_KEY] }),
  });
}
