import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** About the height of a capital letter. Text sets an inline view on its baseline. */
const SLOT_HEIGHT = 10;

interface InlinePictureProps {
  url: string | undefined;
  name: string;
  size: number;
  /** Shown if the picture does not load. */
  fallback: ReactNode;
}

/** A picture within a line of text. It overflows a low slot, so the line is no taller for it. */
export function InlinePicture({ url, name, size, fallback }: InlinePictureProps) {
  const [hasFailed, setFailed] = useState(false);
  if (!url || hasFailed) return fallback;
  return (
    <View style={[styles.slot, { width: size }]}>
      <Image
        accessible
        accessibilityLabel={name}
        source={url}
        contentFit="contain"
        onError={() => setFailed(true)}
        style={[styles.picture, { top: (SLOT_HEIGHT - size) / 2, width: size, height: size }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { height: SLOT_HEIGHT },
  picture: { position: "absolute" },
});
