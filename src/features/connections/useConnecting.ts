import { useMutation } from "@tanstack/react-query";
import { ConnectError, type ConnectFailure } from "../obs";
import type { ConnectOrder } from "./connections";
import { useConnections } from "./hooks";

/** The part of the screen that an attempt came from, where its progress and its failure show. */
export type Origin = "saved" | "found" | "move" | "form";

export interface Attempt extends ConnectOrder {
  origin: Origin;
  /** Null while it is under way. */
  failure: ConnectFailure | null;
}

const reasonOf = (error: Error) => (error instanceof ConnectError ? error.reason : "unreachable");

/** Only the newest attempt reports back, and only while its screen is open. */
export function useConnecting(onConnected?: () => void) {
  const { connect } = useConnections();
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: (order: ConnectOrder & { origin: Origin }) => connect(order),
    gcTime: 0,
  });
  return {
    start: (origin: Origin, order: ConnectOrder, onFailure?: (failure: ConnectFailure) => void) =>
      mutate(
        { ...order, origin },
        { onSuccess: () => onConnected?.(), onError: (failed) => onFailure?.(reasonOf(failed)) },
      ),
    attemptFrom: (origin: Origin): Attempt | null =>
      variables?.origin === origin && (isPending || error)
        ? { ...variables, failure: error && reasonOf(error) }
        : null,
    clearFailure: () => error && reset(),
  };
}
