import type { ColorRole } from "@scenelamp/contract/palette";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRoutes } from "../../app/navigation/routes";
import { radius, useColors } from "../../app/theme";
import { Label } from "../../components/Label";
import { Tappable } from "../../components/Tappable";
import { useLink, type LinkState } from "../obs";
import { useTargetConnection } from "./hooks";
import { UNNAMED_OBS } from "./savedConnections";

const DOTS = {
  idle: "quiet",
  connecting: "warning",
  ready: "healthy",
  switching: "warning",
  reconnecting: "warning",
  stopped: "danger",
} as const;

function figuresOf({ obsVersion, roundTripMs }: LinkState) {
  const version = `OBS ${obsVersion?.split(".", 2).join(".") ?? ""}`;
  return roundTripMs === null ? version : `${version} · ${Math.max(1, roundTripMs)} ms`;
}

/** Apart, so that each heartbeat redraws only these words. */
const LinkFigures = () => useLink(figuresOf);

/** The PC's name over the state of the link. `detail` and `dotColor` apply while the link is ready. */
export function ConnectionTitle({ detail, dotColor }: { detail?: ReactNode; dotColor?: ColorRole }) {
  const { t } = useTranslation();
  const routes = useRoutes();
  const colors = useColors();
  const name = useTargetConnection()?.name ?? UNNAMED_OBS;
  const status = useLink((link) => link.status);
  const dot = (status === "ready" && dotColor) || DOTS[status];
  const state = t(`connections.status.${status}`);
  return (
    <Tappable
      testID="connection-title"
      label={`${name}, ${state}`}
      accessibilityHint={t("connections.group.add")}
      onPress={() => routes.navigate("Connect")}
      style={styles.title}
    >
      <Label size="title" numberOfLines={1} dense>
        {name}
      </Label>
      <View style={styles.state}>
        <View style={[styles.dot, { backgroundColor: colors[dot] }]} />
        <Label size="caption" color="quiet" tabular numberOfLines={1} dense style={styles.words}>
          {status === "ready" ? (detail ?? <LinkFigures />) : state}
        </Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, justifyContent: "center" },
  state: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  words: { flexShrink: 1 },
});
