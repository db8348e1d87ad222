import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { Group } from "../../components/Group";
import { isSameAddress } from "../../shared/lan/address";
import { EditSheet } from "./EditSheet";
import { useConnectedId, useSavedConnections } from "./hooks";
import { ObsRow } from "./ObsRow";
import type { ObsAddress, SavedConnection } from "./savedConnections";
import type { Attempt } from "./useConnecting";

interface SavedGroupProps {
  attempt: Attempt | null;
  onChoose: (address: ObsAddress) => void;
}

export function SavedGroup({ attempt, onChoose }: SavedGroupProps) {
  const { t } = useTranslation();
  const saved = useSavedConnections();
  const connectedId = useConnectedId();
  const [edited, setEdited] = useState<SavedConnection | null>(null);
  return (
    <>
      <Group title={t("connections.saved")}>
        {saved.map((connection) => (
          <ObsRow
            key={connection.id}
            name={connection.name}
            address={connection.address}
            isConnected={connection.id === connectedId}
            isBusy={attempt?.failure === null && isSameAddress(attempt.address, connection.address)}
            onPress={() => onChoose(connection.address)}
            trailing={
              <IconButton
                icon="create-outline"
                label={t("connections.edit.open", { name: connection.name })}
                onPress={() => setEdited(connection)}
              />
            }
          />
        ))}
      </Group>
      {edited && <EditSheet connection={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
