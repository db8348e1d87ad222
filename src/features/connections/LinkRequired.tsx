import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useRoutes } from "../../app/navigation/routes";
import { space, useColors } from "../../app/theme";
import { Button } from "../../components/Button";
import { IconWell, type IconName } from "../../components/Icon";
import { Label } from "../../components/Label";
import { LanTrouble } from "../../components/LanTrouble";
import { Page } from "../../components/Page";
import { formatAddress } from "../../shared/lan/address";
import { useLink, useObs } from "../obs";
import { useDiscovery, useTargetConnection } from "./hooks";
import { MoveOffer } from "./MoveOffer";
import { useStoppedLink } from "./useStoppedLink";

const EMBLEM_SIZE = 64;
const ROOM_FOR_CONTENT = 520;

interface StageProps {
  /** Without an icon it shows a spinner. */
  icon?: IconName;
  title: string;
  detail: string;
  children: ReactNode;
}

function Stage({ icon, title, detail, children }: StageProps) {
  const colors = useColors();
  // Not centred by its content, or a notice that comes late would move the buttons.
  const paddingTop = Math.max(space.xl, (useWindowDimensions().height - ROOM_FOR_CONTENT) / 2);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.stage, { paddingTop }]}
    >
      {icon ? (
        <IconWell name={icon} size={EMBLEM_SIZE} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} style={styles.spinner} />
      )}
      <View style={styles.column}>
        <Label role="heading" aria-live="polite" size="heading" centered>
          {title}
        </Label>
        <Label color="quiet" centered>
          {detail}
        </Label>
      </View>
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

/** Looks for the reason on the network: no Wi-Fi, no permission, or a PC with a new address. */
function Diagnosis() {
  const { status, move } = useDiscovery();
  return (
    <>
      <LanTrouble status={status} />
      {move && <MoveOffer move={move} />}
    </>
  );
}

function LinkMissing() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const isFocused = useIsFocused();
  const { retryNow } = useObs();
  const connection = useTargetConnection();
  const failure = useLink((link) => link.failure);
  const stopped = useStoppedLink();
  const openConnect = () => routes.navigate("Connect");

  if (!connection) {
    return (
      <Stage
        icon="desktop-outline"
        title={t("connections.link.idle")}
        detail={t("connections.link.idleDetail")}
      >
        <Button label={t("connections.title")} onPress={openConnect} />
      </Stage>
    );
  }

  const names = { name: connection.name, address: formatAddress(connection.address) };
  const elsewhere = <Button kind="plain" label={t("connections.link.elsewhere")} onPress={openConnect} />;
  if (stopped) {
    return (
      <Stage {...stopped}>
        <Button {...stopped.action} />
        {elsewhere}
        {stopped.sheet}
      </Stage>
    );
  }
  if (!failure) {
    return (
      <Stage title={t("connections.link.connecting", names)} detail={names.address}>
        {elsewhere}
      </Stage>
    );
  }
  const isOutdated = failure === "outdated";
  return (
    <Stage
      icon={isOutdated ? "arrow-up-circle-outline" : "moon-outline"}
      title={isOutdated ? t("connections.failures.outdated.title") : t("connections.link.silent", names)}
      detail={
        isOutdated ? t("connections.failures.outdated.detail") : t("connections.link.silentDetail", names)
      }
    >
      <Button label={t("connections.link.retry")} onPress={retryNow} />
      {elsewhere}
      {isFocused && <Diagnosis />}
    </Stage>
  );
}

/** Its children once there is state from OBS to show, current or last known. */
export function LinkRequired({ children }: { children: ReactNode }) {
  const isLoaded = useLink((link) => link.loaded);
  if (isLoaded) return children;
  return (
    <Page fixed edges={["top", "left", "right"]}>
      <LinkMissing />
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", gap: space.lg, padding: space.xl },
  spinner: { height: EMBLEM_SIZE },
  column: { width: "100%", maxWidth: 380, gap: space.sm },
});
