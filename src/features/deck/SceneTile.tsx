import { View } from "react-native";
import { space, themedStyles } from "../../app/theme";
import { Label } from "../../components/Label";
import { LivePicture } from "../pictures";
import { SceneButton, useScenesState } from "../scenes";
import { TILE_TEXT, tileRadius, tileTextSize, type TileBox } from "./TileFace";

interface SceneTileProps {
  name: string;
  box: TileBox;
  isInView: boolean;
  onOpen: (name: string) => void;
}

export function SceneTile({ name, box, isInView, onOpen }: SceneTileProps) {
  const styles = useStyles();
  const aspect = useScenesState((state) => state.aspect);
  const size = tileTextSize(box);
  return (
    <SceneButton
      testID="deck-tile"
      name={name}
      ring={{ ...box, radius: tileRadius(box) }}
      onOpen={onOpen}
      style={[styles.tile, box]}
    >
      <View style={[styles.face, { borderRadius: tileRadius(box) }]}>
        <View style={styles.picture}>
          <LivePicture
            source={name}
            kind="thumbnail"
            width={Math.max(box.width, box.height * aspect)}
            isInView={isInView}
            fit="cover"
          />
        </View>
        <Label
          {...TILE_TEXT}
          size={size}
          numberOfLines={1}
          style={size === "body" ? styles.name : styles.smallName}
        >
          {name}
        </Label>
      </View>
    </SceneButton>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { position: "absolute" },
  face: { flex: 1, overflow: "hidden", backgroundColor: colors.panel },
  picture: { flex: 1 },
  name: { paddingHorizontal: 10, paddingVertical: 7 },
  smallName: { paddingHorizontal: 6, paddingVertical: space.xs },
}));
