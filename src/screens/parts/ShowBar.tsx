import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useRoutes } from "../../app/navigation/routes";
import { DISABLED_OPACITY, radius, space, themedStyles } from "../../app/theme";
import { Label } from "../../components/Label";
import { Tappable } from "../../components/Tappable";
import { HealthLine } from "../../features/health";
import { useLink } from "../../features/obs";
import { LiveClock } from "../../features/outputs";
import { LivePicture } from "../../features/pictures";
import { SceneTag, useScenesState } from "../../features/scenes";
import { useFormFactor } from "../../shared/formFactor";
import { useSize } from "../../shared/useSize";

const PICTURE_WIDTH = 64;

/** Keeps the show in sight above the tab bar, on the tabs that have no program picture. */
export function ShowBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const routes = useRoutes();
  const { isTablet } = useFormFactor();
  const program = useScenesState((state) => state.program);
  const [{ width }, onLayout] = useSize();
  const status = useLink((link) => link.status);
  const isReady = status === "ready";
  if (!useLink(({ loaded }) => loaded) || program === null) return null;
  return (
    <SafeAreaView edges={["left", "right"]} style={styles.backing}>
      <Tappable
        label={t("scenes.backToShow", { name: program })}
        onPress={() => routes.navigate("Main", { screen: isTablet ? "ControlRoom" : "Deck" })}
        style={styles.bar}
      >
        <View style={[styles.picture, !isReady && styles.stale]}>
          <LivePicture source={program} kind="thumbnail" width={PICTURE_WIDTH} />
        </View>
        <View onLayout={onLayout} style={styles.texts}>
          <View style={styles.line}>
            <Label dense strong color={isReady ? "ink" : "quiet"} numberOfLines={1} style={styles.texts}>
              {program}
            </Label>
            <Label dense size="caption" strong tabular>
              <LiveClock />
            </Label>
            {isReady && <SceneTag mark="program" />}
          </View>
          {isReady ? (
            <HealthLine room={width} />
          ) : (
            <Label dense strong size="caption" color="warning" numberOfLines={1}>
              {t("connections.obsStatus", { status: t(`connections.status.${status}`) })}
            </Label>
          )}
        </View>
      </Tappable>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  backing: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.panel },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  picture: { width: PICTURE_WIDTH, aspectRatio: 16 / 9, overflow: "hidden", borderRadius: radius.tag },
  texts: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  stale: { opacity: DISABLED_OPACITY },
}));
