import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLink } from "../obs";
import { EditSheet } from "./EditSheet";
import { useConnections, useTargetConnection } from "./hooks";

/** Why the retries have stopped and the way to put it right, or null while they have not. */
export function useStoppedLink() {
  const { t } = useTranslation();
  const { resume } = useConnections();
  const connection = useTargetConnection();
  const failure = useLink((link) => (link.status === "stopped" ? link.failure : null));
  const [isEditing, setEditing] = useState(false);
  if (!failure || !connection) return null;

  const reason = failure === "kicked" ? failure : "authentication";
  return {
    icon: reason === "kicked" ? "exit-outline" : "key-outline",
    title: t(`connections.stopped.${reason}.title`),
    detail: t(`connections.stopped.${reason}.detail`),
    action: {
      label: t(`connections.stopped.${reason}.action`),
      onPress: () => (reason === "kicked" ? resume(connection.id) : setEditing(true)),
    },
    sheet: isEditing && (
      <EditSheet asksForPassword connection={connection} onClose={() => setEditing(false)} />
    ),
  } as const;
}
