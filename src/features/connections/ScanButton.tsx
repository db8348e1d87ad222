import { Suspense, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, themedStyles } from "../../app/theme";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Placeholder } from "../../components/Placeholder";
import { Sheet } from "../../components/Sheet";
import { useCore } from "../../shared/core";
import { entryOfQrCode, type Entry } from "./entry";
import { useConnections } from "./hooks";

export function ScanButton({ onScanned }: { onScanned: (entry: Entry) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptic } = useCore();
  const { QrScanner } = useConnections();
  const [view, setView] = useState<"closed" | "aiming" | "foreign">("closed");
  // The camera reports one code many times before the sheet has gone.
  const isListening = useRef(false);
  if (!QrScanner) return null;

  function open() {
    isListening.current = true;
    setView("aiming");
  }

  function close() {
    isListening.current = false;
    setView("closed");
  }

  function take(code: string) {
    if (!isListening.current) return;
    const entry = entryOfQrCode(code);
    if (!entry) return setView("foreign");
    close();
    haptic("strong");
    onScanned(entry);
  }

  return (
    <>
      <Button kind="secondary" icon="qr-code-outline" label={t("connections.qr.title")} onPress={open} />
      {view !== "closed" && (
        <Sheet title={t("connections.qr.title")} onClose={close}>
          <View style={styles.viewfinder}>
            <Suspense fallback={<Placeholder title={t("connections.qr.starting")} />}>
              <QrScanner onCode={take} />
            </Suspense>
          </View>
          <Notice
            tone={view === "foreign" ? "warning" : "info"}
            title={t(`connections.qr.${view}`)}
            detail={t("connections.qr.where")}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  viewfinder: { height: 300, overflow: "hidden", borderRadius: radius.panel, backgroundColor: colors.panel },
}));
