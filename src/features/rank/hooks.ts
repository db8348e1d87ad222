import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useCore } from "../../shared/core";
import { featureContext } from "../../shared/featureContext";
import { useAccountState } from "../account";
import { useSettingsValue } from "../settings";
import type { Rank } from "./rank";
import { rankViewOf } from "./view";

const [RankContext, useRank] = featureContext<Rank>("rank");
export { RankContext };

export const usePlayerId = () => useSettingsValue(({ aoePlayerId }) => aoePlayerId);

/** A player's rank, kept fresh while the screen is in view. */
export function useRankOf(playerId: string) {
  const rank = useRank();
  const accountStatus = useAccountState(({ status }) => status);
  const kept = useStore(rank.kept, (state) => (state.playerId === playerId ? state.last : null));
  const isInFront = useStore(useCore().foreground);
  const isFocused = useIsFocused();
  const { data, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
    ...rank.queryFor(playerId),
    enabled: accountStatus === "signedIn" && isInFront && isFocused,
  });
  // Unlike `isError`, this holds through the next try, so an old value never passes for fresh.
  const hasFailed = errorUpdatedAt > dataUpdatedAt;
  return { ...rankViewOf({ accountStatus, report: data, hasFailed, kept }), retry: () => void refetch() };
}
