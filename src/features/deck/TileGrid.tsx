import { packTiles, tileBox, type DeckGeometry } from "@scenelamp/contract/deck";
import { useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { useScrollWindow } from "../../shared/useScrollWindow";
import { RING_WIDTH } from "../scenes";
import { DeckHints } from "./DeckHints";
import { DeckTile } from "./DeckTile";
import { useTiles } from "./useTiles";
import { ProgramAndSources } from "./ProgramAndSources";

/** Tiles this far outside the view are drawn ahead of a scroll; the rest cost nothing. */
const DRAWN_AHEAD = 700;

interface TileGridProps {
  geometry: DeckGeometry;
  onOpenScene: (name: string) => void;
}

export function TileGrid({ geometry, onOpenScene }: TileGridProps) {
  const { tiles, isArranged } = useTiles();
  const { scrollProps, shows } = useScrollWindow();
  const placed = useMemo(
    () =>
      packTiles(tiles, geometry.columns).map((placement) => ({
        ...placement.tile,
        box: tileBox(placement, geometry),
      })),
    [tiles, geometry],
  );

  return (
    <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {placed.length === 0 ? (
        <ProgramAndSources onOpenScene={onOpenScene} />
      ) : (
        <View
          testID="deck-grid"
          style={{ height: Math.max(...placed.map(({ box }) => box.top + box.height)) }}
        >
          {placed
            .filter(({ box }) => shows(box.top, box.height, DRAWN_AHEAD))
            .map(({ id, kind, refId, formerNames, box }) => (
              <DeckTile
                key={id}
                kind={kind}
                refId={refId}
                formerNames={formerNames}
                box={box}
                isInView={shows(box.top, box.height)}
                onOpenScene={onOpenScene}
              />
            ))}
        </View>
      )}
      <DeckHints
        isArranged={isArranged}
        needsPc={tiles.some(({ kind }) => kind === "sound" || kind === "link")}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: RING_WIDTH, paddingBottom: space.md },
});
