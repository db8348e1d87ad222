import { useMemo } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useScrollWindow } from "../../../shared/useScrollWindow";
import { useObsReady } from "../../obs";
import { useScenesState } from "../hooks";
import { CARD_GAP } from "../sceneList";
import { RING_WIDTH } from "./SceneButton";
import { SceneCard, sceneCardHeight } from "./SceneCard";

export const ROW_GAP = 8;

interface SceneGridProps {
  names: string[];
  cardWidth: number;
  /** Cards side by side in each row or, on a sideways shelf, one above the other. */
  across: number;
  sideways?: boolean;
  /** Crops a taller canvas to this shape, where its cards would be too tall to choose from. */
  leastAspect?: number;
  /** The room at the left and right, at least enough for a card's ring. */
  inset: number;
  onOpen?: (name: string) => void;
}

/** Scrolling scene cards, of which only those in view cost screenshots. */
export function SceneGrid({
  names,
  cardWidth,
  across,
  sideways,
  leastAspect = 0,
  inset,
  onOpen,
}: SceneGridProps) {
  const aspect = useScenesState((state) => Math.max(leastAspect, state.aspect));
  const { scrollProps, shows } = useScrollWindow(sideways);
  const rowHeight = sceneCardHeight(cardWidth, aspect, useWindowDimensions().fontScale) + ROW_GAP;
  const length = sideways ? cardWidth + CARD_GAP : rowHeight;
  const lines = useMemo(
    () =>
      Array.from({ length: Math.ceil(names.length / across) }, (_, line) =>
        names.slice(line * across, (line + 1) * across),
      ),
    [names, across],
  );

  return (
    <FlatList
      data={lines}
      horizontal={sideways}
      // Disabled cards take no focus, and a keyboard must still be able to scroll.
      tabIndex={useObsReady() ? undefined : 0}
      {...scrollProps}
      getItemLayout={(_lines, index) => ({ index, length, offset: index * length })}
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingHorizontal: inset }]}
      renderItem={({ item: line, index }) => (
        <View style={sideways ? [styles.column, { width: length }] : [styles.row, { height: length }]}>
          {line.map((name) => (
            <SceneCard
              key={name}
              name={name}
              width={cardWidth}
              aspect={aspect}
              isInView={shows(index * length, length)}
              onOpen={onOpen}
            />
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: RING_WIDTH },
  row: { flexDirection: "row", alignItems: "flex-start", gap: CARD_GAP },
  column: { gap: ROW_GAP, paddingBottom: CARD_GAP },
});
