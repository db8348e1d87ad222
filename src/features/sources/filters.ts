import { queryOptions } from "@tanstack/react-query";
import { z } from "zod";
import type { Core } from "../../shared/core";
import { createWishes } from "../../shared/wishes";
import { failureToast, type ObsLink } from "../obs";

const filterList = z.array(z.object({ filterName: z.string(), filterEnabled: z.boolean() }));
const FILTER_EVENTS = [
  "SourceFilterCreated",
  "SourceFilterNameChanged",
  "SourceFilterListReindexed",
  "SourceFilterEnableStateChanged",
] as const;

interface FilterWish {
  sourceName: string;
  filterName: string;
  filterEnabled: boolean;
}

export const filterKey = (sourceName: string, filterName: string) => JSON.stringify([sourceName, filterName]);

/** Filters are read only while a source's sheet is open. */
export function createFilters({ queries, toasts }: Core, obs: ObsLink, onChanged: (source: string) => void) {
  const query = (sourceName: string) =>
    queryOptions({
      queryKey: ["filters", sourceName],
      queryFn: async () =>
        filterList.parse((await obs.request("GetSourceFilterList", { sourceName })).filters),
      gcTime: 0,
    });

  for (const type of FILTER_EVENTS)
    obs.on(type, ({ sourceName }) => void queries.invalidateQueries(query(sourceName)));
  // Not read again, since a quitting OBS removes filters too.
  obs.on("SourceFilterRemoved", ({ sourceName, filterName }) =>
    queries.setQueryData(query(sourceName).queryKey, (filters) =>
      filters?.filter((filter) => filter.filterName !== filterName),
    ),
  );

  const wishes = createWishes<FilterWish>({
    async send(_key, wish) {
      await obs.request("SetSourceFilterEnabled", wish);
      onChanged(wish.sourceName);
      await queries.invalidateQueries(query(wish.sourceName));
    },
    onRefused: (_key, { filterName: name }, error) =>
      toasts.show(failureToast(error, (t) => t("sources.filterRefused", { name }))),
  });

  return {
    query,
    wishes: wishes.store,
    set: (wish: FilterWish) => wishes.wish(filterKey(wish.sourceName, wish.filterName), wish),
  };
}
