import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { formatAddress } from "../../shared/lan/address";
import type { Discovery } from "./hooks";
import type { Attempt } from "./useConnecting";

interface FailureNoticeProps {
  attempt: Attempt | null;
  /** What the search learned of the network, which may be the real cause. */
  network?: Discovery["status"];
}

export function FailureNotice({ attempt, network }: FailureNoticeProps) {
  const { t } = useTranslation();
  if (!attempt?.failure) return null;
  const { failure, address } = attempt;
  const isCutOff = failure === "unreachable" && (network === "blocked" || network === "noNetwork");
  return (
    <Notice
      tone="error"
      title={t(`connections.failures.${failure}.title`, { address: formatAddress(address) })}
      detail={t(isCutOff ? `connections.lan.${network}.cause` : `connections.failures.${failure}.detail`)}
    />
  );
}
