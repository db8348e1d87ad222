import { useIsFocused } from "@react-navigation/native";
import { Image } from "expo-image";
import { memo, useLayoutEffect } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { themedStyles } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { PICTURE_KINDS, usePictures } from "./pictures";

/** JPEG works in blocks of this size, and small layout changes then ask for nothing new. */
const WIDTH_STEP = 16;

interface LivePictureProps {
  source: string;
  kind: keyof typeof PICTURE_KINDS;
  /** The width at which the picture is drawn, in points. */
  width: number;
  /** False while it is scrolled out of view: it then keeps its last frame and costs nothing. */
  isInView?: boolean;
  fit?: "contain" | "cover";
}

/** Fills its parent with a scene's or source's picture. A new frame renders nothing but this. */
export const LivePicture = memo(function LivePicture({
  source,
  kind,
  width,
  isInView = true,
  fit = "contain",
}: LivePictureProps) {
  const styles = useStyles();
  const pictures = usePictures();
  const uri = useStore(pictures.frames, (frames) => frames.get(source)?.uri);
  const { maxWidth, intervalMs } = PICTURE_KINDS[kind];
  const pixels = Math.min(maxWidth, Math.round((width * PixelRatio.get()) / WIDTH_STEP) * WIDTH_STEP);
  const isWatched = useIsFocused() && isInView && pixels > 0;

  useLayoutEffect(
    () => (isWatched ? pictures.watch({ source, width: pixels, intervalMs }) : undefined),
    [pictures, isWatched, source, pixels, intervalMs],
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      {uri ? (
        <Image
          source={uri}
          alt=""
          accessibilityLabel=""
          contentFit={fit}
          cachePolicy="none"
          // iOS shrinks on the main thread. Only a thumbnail gains by it, when it shares a monitor's frame.
          allowDownscaling={kind === "thumbnail"}
          transition={0}
          loading="eager"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.blank}>
          <Icon
            name={uri === null ? "eye-off-outline" : "image-outline"}
            color="onScreen"
            size={kind === "monitor" ? 36 : 20}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  screen: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.screen,
    pointerEvents: "none",
  },
  blank: { opacity: 0.3 },
}));
