import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { Group } from "../../components/Group";
import { LanTrouble } from "../../components/LanTrouble";
import { Row } from "../../components/Row";
import { formatAddress, isSameAddress } from "../../shared/lan/address";
import { AdviceRow } from "./AdviceRow";
import type { FoundObs } from "./discovery";
import { HelpSheet } from "./HelpSheet";
import { useConnectedId, useSavedConnections, type Discovery } from "./hooks";
import { ObsRow, RowSpinner } from "./ObsRow";
import { savedAt, UNNAMED_OBS } from "./savedConnections";
import type { Attempt } from "./useConnecting";

interface FoundGroupProps {
  discovery: Discovery;
  attempt: Attempt | null;
  onChoose: (hit: FoundObs) => void;
}

export function FoundGroup({ discovery: { status, hits, again }, attempt, onChoose }: FoundGroupProps) {
  const { t } = useTranslation();
  const saved = useSavedConnections();
  const connectedId = useConnectedId();
  const [isHelping, setHelping] = useState(false);
  const isSearching = status === "searching";
  return (
    <>
      <LanTrouble status={status} />
      <Group title={t("connections.found.title")}>
        {hits.map((hit) => {
          const known = savedAt(saved, hit.address);
          return (
            <ObsRow
              key={formatAddress(hit.address)}
              name={hit.pcName ?? known?.name ?? UNNAMED_OBS}
              address={hit.address}
              note={hit.needsPassword && !known ? t("connections.found.locked") : undefined}
              isConnected={known?.id === connectedId}
              isBusy={attempt?.failure === null && isSameAddress(attempt.address, hit.address)}
              onPress={() => onChoose(hit)}
            />
          );
        })}
        {/* The advice is there from the start, so that the form below holds still when the search ends. */}
        {hits.length === 0 && (isSearching || status === "done") && (
          <AdviceRow
            isLive
            icon={isSearching ? "wifi" : "search"}
            title={t(isSearching ? "connections.found.searching" : "connections.found.none")}
            detail={t("connections.found.advice")}
          />
        )}
        <Row
          icon="help-buoy-outline"
          iconColor="quiet"
          title={t("connections.help.title")}
          onPress={() => setHelping(true)}
          trailing={
            isSearching ? (
              <RowSpinner />
            ) : (
              <IconButton
                icon="refresh"
                color="accent"
                label={t("connections.found.again")}
                onPress={again}
              />
            )
          }
        />
      </Group>
      {isHelping && <HelpSheet onClose={() => setHelping(false)} />}
    </>
  );
}
