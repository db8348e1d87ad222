import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Group } from "../../../components/Group";
import { Row } from "../../../components/Row";
import { Toggle } from "../../../components/Toggle";
import { useObsReady } from "../../obs";
import { filterKey } from "../filters";
import { useSources } from "../hooks";

export function FilterGroup({ sourceName }: { sourceName: string }) {
  const { t } = useTranslation();
  const { filters } = useSources();
  const isReady = useObsReady();
  const wishes = useStore(filters.wishes);
  const { data, isError, refetch } = useQuery({ ...filters.query(sourceName), enabled: isReady });

  function rows() {
    if (isError)
      return (
        <Row
          icon="refresh"
          title={t("sources.filtersFailed")}
          detail={t("common.retry")}
          disabled={!isReady}
          onPress={refetch}
        />
      );
    if (!data?.length)
      return (
        <Row
          icon="color-filter-outline"
          iconColor="quiet"
          title={t(data ? "sources.noFilters" : "sources.loadingFilters")}
        />
      );
    return data.map(({ filterName, filterEnabled }) => (
      <Row
        key={filterName}
        icon="color-filter"
        title={filterName}
        trailing={
          <Toggle
            label={filterName}
            isOn={wishes.get(filterKey(sourceName, filterName))?.filterEnabled ?? filterEnabled}
            disabled={!isReady}
            onChange={(isOn) => filters.set({ sourceName, filterName, filterEnabled: isOn })}
          />
        }
      />
    ));
  }

  return (
    <Group title={t("sources.filters")} footer={data?.length ? t("sources.filtersDetail") : undefined}>
      {rows()}
    </Group>
  );
}
