import type { ColorRole } from "@scenelamp/contract/palette";
import { StyleSheet, View } from "react-native";
import { radius, space, useColors } from "../../app/theme";
import { Icon, IconWell, type IconName } from "../../components/Icon";
import { Label } from "../../components/Label";
import { TONES, type Tone } from "../../components/Tag";
import { Tappable, type TappableProps } from "../../components/Tappable";

const TINY_BELOW = 66;
const TWO_LINES_FROM = 82;
const LARGE_FROM = 124;

export interface TileBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const TILE_TEXT = { strong: true, maxFontSizeMultiplier: 1.15 };
export const tileRadius = ({ width }: TileBox) => (width < TINY_BELOW ? radius.control : radius.panel);
const isLarge = ({ width, height }: TileBox) => Math.min(width, height) >= LARGE_FROM;
export const tileTextSize = ({ width }: TileBox) => (width < 100 ? "caption" : "body");

export interface TileFaceProps extends Omit<TappableProps, "label"> {
  box: TileBox;
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  /** Its state, or why it cannot be used. */
  caption?: string | null;
  /** Fills the tile, for a light that is on or a tap that has just ended. */
  tone?: Tone;
}

export function TileFace({ box, icon, iconColor = "accent", title, caption, tone, ...press }: TileFaceProps) {
  const colors = useColors();
  const lit = tone && TONES[tone];
  const isTiny = box.width < TINY_BELOW;
  const wellSize = isLarge(box) ? 48 : 32;
  const isLow = box.height < TWO_LINES_FROM;
  return (
    <Tappable
      testID="deck-tile"
      label={title}
      accessibilityHint={caption ?? undefined}
      {...press}
      style={[
        styles.tile,
        box,
        { borderRadius: tileRadius(box), backgroundColor: colors[lit?.fill ?? "panel"] },
        isLarge(box) && styles.large,
        isLow && styles.low,
        isTiny && styles.tiny,
      ]}
    >
      {lit || isLow ? (
        <View style={!isLow && [styles.bareIcon, { width: wellSize, height: wellSize }]}>
          <Icon name={icon} color={lit?.ink ?? iconColor} size={isLow ? 18 : Math.round(wellSize * 0.68)} />
        </View>
      ) : (
        <IconWell name={icon} color={iconColor} size={wellSize} />
      )}
      <View style={styles.texts}>
        <Label
          {...TILE_TEXT}
          size={isLarge(box) ? "row" : tileTextSize(box)}
          color={lit?.ink}
          centered={isTiny}
          numberOfLines={caption || !title.includes(" ") ? 1 : 2}
          style={isTiny && styles.tinyText}
        >
          {title}
        </Label>
        {caption ? (
          <Label
            {...TILE_TEXT}
            strong={false}
            size="caption"
            color={lit?.ink ?? "quiet"}
            centered={isTiny}
            numberOfLines={1}
            style={isTiny && styles.tinyText}
          >
            {caption}
          </Label>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: "absolute",
    justifyContent: "space-between",
    overflow: "hidden",
    padding: space.sm + 1,
    paddingRight: space.xs,
  },
  large: { padding: space.md },
  low: { paddingVertical: 5, paddingLeft: 6, paddingRight: 2 },
  tiny: { alignItems: "center", justifyContent: "space-evenly", paddingLeft: 1, paddingRight: 1 },
  bareIcon: { alignItems: "center", justifyContent: "center" },
  texts: { alignSelf: "stretch" },
  tinyText: { fontSize: 10, lineHeight: 13, letterSpacing: -0.5 },
});
