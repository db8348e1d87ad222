import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Placeholder } from "./Placeholder";

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Placeholder
      icon="bug-outline"
      title={t("common.crashed")}
      detail={t("common.crashedDetail")}
      action={{ label: t("common.retry"), onPress: resetErrorBoundary }}
    />
  );
}

/** Keeps a fault in one panel from taking the others down in the middle of a show. */
export function CrashGuard({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
