import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { DISABLED_OPACITY, radius, space, themedStyles } from "../../../app/theme";
import { Icon } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { Tag } from "../../../components/Tag";
import { useSize } from "../../../shared/useSize";
import { useObsReady } from "../../obs";
import { LivePicture } from "../../pictures";
import { useScenesState } from "../hooks";
import type { Side } from "../switching";
import { SceneTag } from "./SceneTag";

const NAMED_FROM_WIDTH = 200;

interface MonitorProps {
  /** A scene or a single source. */
  source: string | null;
  side?: Side;
  /** Why the picture is not quite what viewers see. */
  caveat?: string | null;
  /** The shape of the picture, where it is not that of the canvas. */
  aspect?: number;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** A large live picture, with its tally and its name. */
export function Monitor({ source, side, caveat, aspect: ownAspect, testID, style }: MonitorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ width, height }, onLayout] = useSize();
  const aspect = useScenesState((state) => ownAspect ?? state.aspect);
  const name = source ?? t("scenes.noScene");
  const label = [side ? t(`scenes.spoken.${side}`, { name }) : name, caveat].filter(Boolean).join(". ");
  // A rounding error would otherwise leave a dark hairline at one edge.
  const fitsExactly = Math.abs(width / aspect - height) <= 2;
  const isSmall = width < NAMED_FROM_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      onLayout={onLayout}
      style={[styles.monitor, isSmall && styles.small, !useObsReady() && styles.stale, style]}
    >
      {source !== null && (
        <LivePicture
          source={source}
          kind="monitor"
          width={Math.min(width, height * aspect)}
          fit={fitsExactly ? "cover" : "contain"}
        />
      )}
      {side && (
        <View style={isSmall ? styles.stackedTags : styles.tags}>
          <SceneTag mark={side} />
          {!(isSmall && caveat) && <Tag tone="screen" text={name} style={styles.name} />}
        </View>
      )}
      {caveat ? (
        <View style={styles.caveat}>
          {!isSmall && <Icon name="warning" color="onAmber" size={15} />}
          <Label
            size="caption"
            strong
            color="onAmber"
            numberOfLines={3}
            adjustsFontSizeToFit
            dense
            style={styles.caveatText}
          >
            {caveat}
          </Label>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  monitor: {
    justifyContent: "space-between",
    overflow: "hidden",
    padding: 10,
    borderRadius: radius.hero,
    backgroundColor: colors.screen,
  },
  small: { padding: 6, borderRadius: radius.panel },
  stale: { opacity: DISABLED_OPACITY },
  tags: { flexDirection: "row", gap: 6 },
  stackedTags: { flexGrow: 1, alignItems: "flex-start", justifyContent: "space-between" },
  name: { flexShrink: 1, opacity: 0.85 },
  caveat: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    flexShrink: 1,
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.amber,
  },
  caveatText: { flexShrink: 1 },
}));
