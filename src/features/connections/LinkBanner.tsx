import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { radius, space, themedStyles, TOUCH_SIZE, useColors } from "../../app/theme";
import { Button } from "../../components/Button";
import { Icon, type IconName } from "../../components/Icon";
import { Label } from "../../components/Label";
import type { Action } from "../../components/Placeholder";
import { useLink, useObs } from "../obs";
import { useStoppedLink } from "./useStoppedLink";

const LINGER_MS = 600;

interface BannerCardProps {
  /** Without an icon it shows a spinner. */
  icon?: IconName;
  title: string;
  detail: string;
  action?: Action;
}

function BannerCard({ icon, title, detail, action }: BannerCardProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View testID="link-banner" role="alert" aria-live="polite" style={styles.card}>
      <View style={styles.message}>
        {icon ? <Icon name={icon} color="danger" /> : <ActivityIndicator aria-hidden color={colors.accent} />}
        <View style={styles.texts}>
          <Label size="row" strong>
            {title}
          </Label>
          <Label size="caption" color="quiet">
            {detail}
          </Label>
        </View>
      </View>
      {action && <Button kind={icon ? "primary" : "secondary"} {...action} style={styles.action} />}
    </View>
  );
}

/** Stays true a moment longer, so that a tap meant for Retry cannot land on Transition or a tile beneath. */
function useLingering(isRetrying: boolean) {
  const [lingers, setLingers] = useState(false);
  if (isRetrying && !lingers) setLingers(true);
  useEffect(() => {
    if (isRetrying || !lingers) return;
    const timer = setTimeout(() => setLingers(false), LINGER_MS);
    return () => clearTimeout(timer);
  }, [isRetrying, lingers]);
  return lingers;
}

/** Why the controls are grey. A card to lay over the last state, so that nothing shifts. */
export function LinkBanner() {
  const { t } = useTranslation();
  const { retryNow } = useObs();
  const status = useLink((link) => link.status);
  const stopped = useStoppedLink();
  const showsRetry = useLingering(status === "reconnecting" || status === "connecting");

  if (stopped) {
    return (
      <>
        <BannerCard {...stopped} />
        {stopped.sheet}
      </>
    );
  }
  if (status === "switching") {
    return (
      <BannerCard title={t("connections.link.switching")} detail={t("connections.link.switchingDetail")} />
    );
  }
  if (!showsRetry) return null;
  return (
    <BannerCard
      title={t("connections.link.reconnecting")}
      detail={t("connections.link.reconnectingDetail")}
      action={{ label: t("connections.link.retry"), onPress: retryNow }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignSelf: "center",
    gap: space.sm,
    width: "100%",
    maxWidth: 520,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.hero,
    backgroundColor: colors.panel,
    boxShadow: [{ offsetX: 0, offsetY: 6, blurRadius: 20, spreadDistance: -6, color: colors.scrim }],
  },
  message: {
    flexDirection: "row",
    // Beside the button, it takes nearly all the spare room.
    flexGrow: 100,
    flexShrink: 1,
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.sm,
  },
  texts: { flexShrink: 1 },
  action: { flexGrow: 1 },
}));
