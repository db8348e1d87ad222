import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "../../components/Confirmation";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { useCore } from "../../shared/core";
import { explainFailure } from "./failures";
import { useAccount } from "./hooks";

interface LeaveGroupProps {
  email: string;
  /** How many changes signing out would lose. */
  unsent: number;
  /** A last chance to send them, while the question is on screen. */
  onAboutToSignOut: () => unknown;
  onLeft: () => void;
}

export function LeaveGroup({ email, unsent, onAboutToSignOut, onLeft }: LeaveGroupProps) {
  const { t } = useTranslation();
  const { toasts } = useCore();
  const account = useAccount();
  const [question, setQuestion] = useState<"signOut" | "deletion" | null>(null);

  function finish(way: "signOut" | "deletion") {
    toasts.show({ tone: "success", topic: "account", text: (t) => t(`account.${way}.done`) });
    onLeft();
  }

  const deleting = useMutation({
    mutationFn: account.deleteAccount,
    onSuccess: () => finish("deletion"),
    onError: (error) => toasts.show({ tone: "error", topic: "account", text: explainFailure(error) }),
  });

  return (
    <>
      <Group>
        <Row
          icon="log-out"
          title={t("account.signOut.title")}
          onPress={() => {
            onAboutToSignOut();
            setQuestion("signOut");
          }}
        />
        <Row
          danger
          icon="trash"
          title={t("account.deletion.title")}
          onPress={() => setQuestion("deletion")}
        />
      </Group>
      {question === "signOut" && (
        <Confirmation
          danger={unsent > 0}
          title={t("account.signOut.question")}
          detail={unsent > 0 ? t("account.signOut.unsent", { count: unsent }) : t("account.signOut.detail")}
          confirmLabel={t(unsent > 0 ? "account.signOut.anyway" : "account.signOut.title")}
          onConfirm={() => {
            account.signOut();
            finish("signOut");
          }}
          onCancel={() => setQuestion(null)}
        />
      )}
      {question === "deletion" && (
        <Confirmation
          danger
          title={t("account.deletion.question")}
          detail={t("account.deletion.detail", { email })}
          confirmLabel={t("account.deletion.confirm")}
          busy={deleting.isPending}
          onConfirm={() => deleting.mutate()}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  );
}
