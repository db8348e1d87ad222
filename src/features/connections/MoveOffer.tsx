import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { FailureNotice } from "./FailureNotice";
import type { Discovery } from "./hooks";
import { useConnecting } from "./useConnecting";

interface MoveOfferProps {
  discovery: Discovery;
  onMoved?: () => void;
}

/** The one place where a saved password goes to a new address, and only on a tap. */
export function MoveOffer({ discovery: { move, status }, onMoved }: MoveOfferProps) {
  const { t } = useTranslation();
  const { start, attemptFrom } = useConnecting(onMoved);
  if (!move) return null;
  const { connection, to } = move;
  const attempt = attemptFrom("move");
  const names = { name: connection.name, from: connection.address.host, to: to.address.host };
  const action = {
    label: t("connections.move.accept", names),
    busy: attempt?.failure === null,
    onPress: () => start("move", { address: to.address, movedId: connection.id }),
  };
  return (
    <>
      <Notice
        icon="swap-horizontal"
        title={t("connections.move.title", names)}
        detail={t("connections.move.detail", names)}
        action={action}
      />
      <FailureNotice attempt={attempt} network={status} />
    </>
  );
}
