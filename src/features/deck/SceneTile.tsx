import { useWindowDimensions, View } from "react-native";
import { space, themedStyles } from "../../app/theme";
import { Label } from "../../components/Label";
import { LivePicture } from "../pictures";
import { SceneButton, useScenesState } from "../scenes";
import { tileRadius, type TileBox } from "./TileFace";
import { fitTitle, isLarge, isTiny } from "./tileText";

/** Two lines at most, and less of a low tile, so that the picture keeps the larger part. */
const nameHeight = (box: TileBox) => Math.min(42, 0.42 * box.height);

interface SceneTileProps {
  name: string;
  box: TileBox;
  isInView: boolean;
  onOpen: (name: string) => void;
}

export function SceneTile({ name, box, isInView, onOpen }: SceneTileProps) {
  const styles = useStyles();
  const aspect = useScenesState((state) => state.aspect);
  const { fontScale } = useWindowDimensions();
  const padding = isLarge(box)
    ? { paddingHorizontal: space.md, paddingVertical: space.sm }
    : { paddingHorizontal: isTiny(box) ? 1 : 6, paddingVertical: space.xs };
  const room = { width: box.width - 2 * padding.paddingHorizontal, height: nameHeight(box) };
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
        <View style={padding}>
          <Label strong {...fitTitle(name, box, room, fontScale)}>
            {name}
          </Label>
        </View>
      </View>
    </SceneButton>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { position: "absolute" },
  face: { flex: 1, overflow: "hidden", backgroundColor: colors.panel },
  picture: { flex: 1 },
}));
