import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radius, space, useColors } from "../../app/theme";
import { Icon, IconWell, type IconName } from "../../components/Icon";
import { Label } from "../../components/Label";
import { TONES, type Tone } from "../../components/Tag";
import { Tappable, type TappableProps } from "../../components/Tappable";
import { fitTitle, isLarge, isTiny, SMALL, TINY, type Size } from "./tileText";

const WELL_FROM_HEIGHT = 82;
const BARE_ICON = 18;
const ICON_ROOM = 1.15;

export interface TileBox extends Size {
  left: number;
  top: number;
}

export const tileRadius = (box: TileBox) => (isTiny(box) ? radius.control : radius.panel);

function spacingOf(box: TileBox) {
  if (isLarge(box))
    return { iconSize: 48, paddingVertical: space.md, paddingLeft: space.md, paddingRight: space.sm };
  if (isTiny(box)) return { iconSize: BARE_ICON, paddingVertical: 5, paddingLeft: 1, paddingRight: 1 };
  return box.height < WELL_FROM_HEIGHT
    ? { iconSize: BARE_ICON, paddingVertical: 7, paddingLeft: 7, paddingRight: 2 }
    : { iconSize: 32, paddingVertical: 9, paddingLeft: 9, paddingRight: space.xs };
}

export interface TileFaceProps extends Omit<TappableProps, "label"> {
  box: TileBox;
  icon: IconName;
  title: string;
  /** Its state, or why it cannot be used. */
  caption?: string | null;
  /** Fills the tile, for a light that is on or a tap that has just ended. */
  tone?: Tone;
}

export function TileFace({ box, icon, title, caption, tone, ...press }: TileFaceProps) {
  const colors = useColors();
  const lit = tone && TONES[tone];
  const { iconSize, ...padding } = spacingOf(box);
  const isBare = iconSize === BARE_ICON;
  // A disabled tile is faded as a whole, and must still say why.
  const ink = lit?.ink ?? (press.disabled ? "ink" : undefined);
  const room = {
    width: box.width - padding.paddingLeft - padding.paddingRight,
    height:
      box.height - 2 * padding.paddingVertical - ICON_ROOM * iconSize - (caption ? SMALL.lineHeight : 0),
  };
  const text = fitTitle(title, box, room, useWindowDimensions().fontScale);
  return (
    <Tappable
      testID="deck-tile"
      label={title}
      accessibilityHint={caption ?? undefined}
      {...press}
      style={[
        styles.tile,
        box,
        padding,
        { borderRadius: tileRadius(box), backgroundColor: colors[lit?.fill ?? "panel"] },
        isTiny(box) && styles.tiny,
      ]}
    >
      {lit || isBare ? (
        <View style={[styles.bareIcon, { width: iconSize, height: iconSize }]}>
          <Icon name={icon} color={ink ?? "accent"} size={isBare ? iconSize : Math.round(iconSize * 0.68)} />
        </View>
      ) : (
        <IconWell name={icon} color={ink ?? "accent"} size={iconSize} />
      )}
      <View style={styles.texts}>
        <Label {...text} strong color={ink}>
          {title}
        </Label>
        {caption ? (
          <Label
            {...text}
            color={ink ?? "quiet"}

            numberOfLines={1}
            style={text.style === TINY ? TINY : SMALL}
          >
            {caption}
          </Label>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { position: "absolute", justifyContent: "space-between", overflow: "hidden" },
  tiny: { alignItems: "center", justifyContent: "space-evenly" },
  bareIcon: { alignItems: "center", justifyContent: "center" },
  texts: { alignSelf: "stretch" },
});
