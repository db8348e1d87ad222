import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { radius, typeScale } from "../../../app/theme";
import { DENSE_FONT_SCALE, Label } from "../../../components/Label";
import { LivePicture } from "../../pictures";
import { SceneButton } from "./SceneButton";

const SMALL_BELOW = 120;
const NAME_GAP = 5;

const nameSize = (width: number) => (width < SMALL_BELOW ? "caption" : "body");

export function sceneCardHeight(width: number, aspect: number, fontScale: number) {
  return (
    Math.round(width / aspect) +
    NAME_GAP +
    Math.ceil(typeScale[nameSize(width)].lineHeight * Math.min(fontScale, DENSE_FONT_SCALE))
  );
}

interface SceneCardProps {
  name: string;
  width: number;
  aspect: number;
  isInView: boolean;
  onOpen?: (name: string) => void;
}

export const SceneCard = memo(function SceneCard({ name, width, aspect, isInView, onOpen }: SceneCardProps) {
  const height = Math.round(width / aspect);
  return (
    <SceneButton
      testID="scene-card"
      name={name}
      ring={{ width, height, radius: radius.control }}
      onOpen={onOpen}
      style={{ width }}
    >
      <View style={[styles.picture, { height }]}>
        <LivePicture source={name} kind="thumbnail" width={width} isInView={isInView} fit="cover" />
      </View>
      <Label dense size={nameSize(width)} strong numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Label>
    </SceneButton>
  );
});

const styles = StyleSheet.create({
  picture: { overflow: "hidden", marginBottom: NAME_GAP, borderRadius: radius.control },
});
