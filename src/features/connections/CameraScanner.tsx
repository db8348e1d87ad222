import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import { Placeholder } from "../../components/Placeholder";
import { useCore } from "../../shared/core";
import type { QrScannerProps } from "./services";

export default function CameraScanner({ onCode }: QrScannerProps) {
  const { t } = useTranslation();
  const { foreground } = useCore();
  const [permission, ask, check] = useCameraPermissions({ request: true });
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => foreground.subscribe((isBack) => isBack && void check()), [foreground, check]);

  if (!permission) return <Placeholder title={t("connections.qr.starting")} />;
  if (!permission.granted) {
    return (
      <Placeholder
        icon="camera"
        title={t("connections.qr.denied")}
        detail={t("connections.qr.deniedDetail")}
        action={
          permission.canAskAgain
            ? { label: t("connections.qr.allow"), onPress: ask }
            : { label: t("connections.lan.openSettings"), onPress: () => Linking.openSettings() }
        }
      />
    );
  }
  if (hasFailed) {
    return (
      <Placeholder
        icon="camera"
        title={t("connections.qr.failed")}
        detail={t("connections.qr.failedDetail")}
      />
    );
  }
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => setFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
