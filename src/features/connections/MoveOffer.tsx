import { useTranslation } from "react-i18next";
import { Confirmation } from "../../components/Confirmation";
import { Notice } from "../../components/Notice";
import type { Move } from "./discovery";
import { FailureNotice } from "./FailureNotice";
import { useConnecting } from "./useConnecting";

function useMoveWords({ connection, to }: Move) {
  const { t } = useTranslation();
  const names = { name: connection.name, from: connection.address.host, to: to.address.host };
  return {
    title: t("connections.move.title", names),
    detail: t("connections.move.detail", names),
    confirmLabel: t("connections.move.accept", names),
    cancelLabel: t("connections.move.decline"),
  };
}

interface MoveQuestionProps {
  move: Move;
  onAnswer: (isSamePc: boolean) => void;
  onDismiss: () => void;
}

/** A saved password goes to a new address only through this question or the offer below. */
export function MoveQuestion({ move, onAnswer, onDismiss }: MoveQuestionProps) {
  return (
    <Confirmation
      {...useMoveWords(move)}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
      onDismiss={onDismiss}
    />
  );
}

export function MoveOffer({ move }: { move: Move }) {
  const { title, detail, confirmLabel } = useMoveWords(move);
  const { start, attemptFrom } = useConnecting();
  const attempt = attemptFrom("move");
  const action = {
    label: confirmLabel,
    busy: attempt?.failure === null,
    onPress: () => start("move", { address: move.to.address, movedId: move.connection.id }),
  };
  return (
    <>
      <Notice icon="swap-horizontal" title={title} detail={detail} action={action} />
      <FailureNotice attempt={attempt} />
    </>
  );
}
