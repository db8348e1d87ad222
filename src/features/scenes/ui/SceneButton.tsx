import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "../../../app/theme";
import { DENSE_FONT_SCALE } from "../../../components/Label";
import { Tappable } from "../../../components/Tappable";
import { useCore } from "../../../shared/core";
import { useObsReady } from "../../obs";
import { usePictures } from "../../pictures";
import { useSceneMark, useScenes } from "../hooks";
import { MARK_TONES, SceneTag } from "./SceneTag";

export const RING_WIDTH = 3;
const WORDED_FROM_WIDTH = 94;

interface SceneButtonProps {
  name: string;
  /** The box, from the button's top, that the program or preview ring goes round. */
  ring: { width: number; height: number; radius: number };
  /** Opens the scene without airing it, on a long press. */
  onOpen?: (name: string) => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What a scene's card and its deck tile share: the tap, the spoken name, the ring and the tag. */
export function SceneButton({ name, ring, onOpen, children, ...rest }: SceneButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptic } = useCore();
  const { pick } = useScenes();
  const { expectTap } = usePictures();
  const mark = useSceneMark(name);
  const textScale = Math.min(useWindowDimensions().fontScale, DENSE_FONT_SCALE);

  function open() {
    haptic("strong");
    onOpen?.(name);
  }

  return (
    <Tappable
      {...rest}
      label={mark ? t(`scenes.spoken.${mark}`, { name }) : name}
      disabled={!useObsReady()}
      onTouchStart={() => expectTap(name)}
      onPress={() => pick(name)}
      {...(onOpen && {
        onLongPress: open,
        accessibilityActions: [{ name: "open", label: t("scenes.open") }],
        onAccessibilityAction: open,
      })}
    >
      {children}
      {mark && (
        <View
          style={[
            styles.ring,
            {
              height: ring.height + 2 * RING_WIDTH,
              borderRadius: ring.radius + RING_WIDTH,
              borderColor: colors[MARK_TONES[mark]],
            },
          ]}
        >
          <SceneTag mark={mark} iconOnly={ring.width < WORDED_FROM_WIDTH * textScale} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    top: -RING_WIDTH,
    left: -RING_WIDTH,
    right: -RING_WIDTH,
    alignItems: "flex-start",
    padding: 4,
    borderWidth: RING_WIDTH,
    pointerEvents: "none",
  },
});
