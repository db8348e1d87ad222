import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useRoutes } from "../../app/navigation/routes";
import { DISABLED_OPACITY, radius, space, themedStyles } from "../../app/theme";
import { Label } from "../../components/Label";
import { Tappable } from "../../components/Tappable";
import { HealthLine } from "../../features/health";
import { useLink, useObsReady } from "../../features/obs";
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
  const isReady = useObsReady();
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
          <View style={[styles.line, !isReady && styles.stale]}>
            <Label strong numberOfLines={1} style={styles.texts}>
              {program}
            </Label>
            <Label size="caption" strong tabular>
              <LiveClock />
            </Label>
            <SceneTag mark="program" />
          </View>
          <HealthLine room={width} />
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
