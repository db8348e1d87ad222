import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { TOUCH_SIZE, useColors } from "../../app/theme";
import { Row } from "../../components/Row";
import { formatAddress, type LanAddress } from "../../shared/lan/address";

function RowSpinner() {
  return <ActivityIndicator aria-hidden color={useColors().accent} style={styles.spinner} />;
}

interface ObsRowProps {
  name: string;
  address: LanAddress;
  note?: string;
  isConnected: boolean;
  isBusy?: boolean;
  label?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ObsRow({ name, address, note, isConnected, isBusy, label, trailing, onPress }: ObsRowProps) {
  const { t } = useTranslation();
  const state = isBusy
    ? t("connections.status.connecting")
    : isConnected
      ? t("connections.status.ready")
      : note;
  return (
    <Row
      icon={isConnected ? "desktop" : "desktop-outline"}
      iconColor={isConnected ? "healthy" : "accent"}
      title={name}
      detail={[formatAddress(address), state].filter(Boolean).join(" · ")}
      label={label ?? `${name}, ${formatAddress(address)}`}
      trailing={isBusy ? <RowSpinner /> : trailing}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: TOUCH_SIZE, height: TOUCH_SIZE } });
