import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoAlertCircle } from "react-icons/io5";
import { Button } from "../components/Button";
import { Placeholder } from "../components/Placeholder";

function Crashed() {
  const { t } = useTranslation();
  return (
    <main>
      <Placeholder
        as="h1"
        icon={IoAlertCircle}
        title={t("site.crashed.title")}
        detail={t("site.crashed.detail")}
      >
        <Button onClick={() => location.reload()}>{t("site.crashed.reload")}</Button>
      </Placeholder>
    </main>
  );
}

/** Also catches the editors failing to load, as after a new release or without a network. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    return this.state.hasCrashed ? <Crashed /> : this.props.children;
  }
}
