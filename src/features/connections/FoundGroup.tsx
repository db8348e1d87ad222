import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { Button } from "../../components/Button";
import { Group } from "../../components/Group";
import { LanTrouble } from "../../components/LanTrouble";
import { formatAddress, isSameAddress } from "../../shared/lan/address";
import { AdviceRow } from "./AdviceRow";
import type { FoundObs } from "./discovery";
import { HelpSheet } from "./HelpSheet";
import { useConnectedId, useSavedConnections, type Discovery } from "./hooks";
import { ObsRow } from "./ObsRow";
import { savedAt, UNNAMED_OBS } from "./savedConnections";
import type { Attempt } from "./useConnecting";

interface FoundGroupProps {
  discovery: Discovery;
  attempt: Attempt | null;
  onChoose: (hit: FoundObs) => void;
}

export function FoundGroup({ discovery: { status, hits, move, again }, attempt, onChoose }: FoundGroupProps) {
  const { t } = useTranslation();
  const saved = useSavedConnections();
  const connectedId = useConnectedId();
  const [isHelping, setHelping] = useState(false);
  const isSearching = status === "searching";

  function noteOnStranger(hit: FoundObs) {
    if (move?.to === hit) return t("connections.move.question", { name: move.connection.name });
    return hit.needsPassword ? t("connections.found.locked") : undefined;
  }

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
              note={known ? undefined : noteOnStranger(hit)}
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
        <View style={styles.actions}>
          <Button
            kind="plain"
            icon="refresh"
            label={t("connections.found.again")}
            busy={isSearching}
            onPress={again}
          />
          <Button
            kind="plain"
            icon="help-circle-outline"
            label={t("connections.help.open")}
            onPress={() => setHelping(true)}
          />
        </View>
      </Group>
      {isHelping && <HelpSheet onClose={() => setHelping(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", padding: space.xs },
});
