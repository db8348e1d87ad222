import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRoutes } from "../../app/navigation/routes";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { useLink } from "../obs";
import { EditSheet } from "./EditSheet";
import { useConnectedId, useConnections, useSavedConnections, useTargetConnection } from "./hooks";
import { ObsRow } from "./ObsRow";
import type { SavedConnection } from "./savedConnections";

export function ConnectionsGroup() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { disconnect } = useConnections();
  const saved = useSavedConnections();
  const target = useTargetConnection();
  const connectedId = useConnectedId();
  const status = useLink((link) => link.status);
  const [edited, setEdited] = useState<SavedConnection | null>(null);
  return (
    <>
      <Group title={t("connections.group.title")}>
        {saved.map((connection) => (
          <ObsRow
            key={connection.id}
            name={connection.name}
            address={connection.address}
            note={connection === target ? t(`connections.status.${status}`) : undefined}
            isConnected={connection.id === connectedId}
            label={t("connections.edit.open", { name: connection.name })}
            onPress={() => setEdited(connection)}
          />
        ))}
        <Row
          icon="add"
          title={t(target ? "connections.group.add" : "connections.title")}
          onPress={() => routes.navigate("Connect")}
        />
        {target && (
          <Row
            danger
            icon="unlink-outline"
            title={t("connections.group.disconnect")}
            detail={t("connections.group.disconnectDetail")}
            onPress={disconnect}
          />
        )}
      </Group>
      {edited && <EditSheet connection={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
