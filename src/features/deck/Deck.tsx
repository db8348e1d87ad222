import { deckGeometry } from "@scenelamp/contract/deck";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { CrashGuard } from "../../components/CrashGuard";
import { useFormFactor } from "../../shared/formFactor";
import { useSize } from "../../shared/useSize";
import { useFreshLights } from "../lights";
import { RING_WIDTH, SceneGrid, TransitionButton, useSceneNames, useScenesState } from "../scenes";
import { useSettingsValue } from "../settings";
import { SceneSheet } from "../sources";
import { DeckKeys } from "./DeckKeys";
import { TileGrid } from "./TileGrid";

export function Deck() {
  const [{ width }, onLayout] = useSize();
  const { isTablet, isLandscape } = useFormFactor();
  const [openScene, setOpenScene] = useState<string | null>(null);
  const columns = useSettingsValue((settings) => settings.columns);
  const sceneColumn = useSettingsValue((settings) => settings.sceneColumn);
  const studioMode = useScenesState((state) => state.studioMode);
  const { listed } = useSceneNames();
  const geometry = useMemo(
    () => deckGeometry({ width, isLandscape, isTablet }, { columns, sceneColumn }),
    [width, isLandscape, isTablet, columns, sceneColumn],
  );
  const { padding, keysWidth, scenesWidth } = geometry;
  const hasSideKeys = keysWidth > 0;
  // Both lists bring the room for a scene's ring themselves.
  const listSpacing = { padding: padding - RING_WIDTH, paddingBottom: 0, gap: padding - 2 * RING_WIDTH };
  useFreshLights();

  return (
    <View onLayout={onLayout} style={hasSideKeys ? styles.left : styles.fill}>
      {hasSideKeys ? (
        <View style={{ width: keysWidth, margin: padding, marginRight: 0, gap: space.sm }}>
          <DeckKeys style={styles.fill} />
          {studioMode && <TransitionButton wide brief />}
        </View>
      ) : (
        <DeckKeys inRow style={{ height: isTablet ? 112 : 94, margin: padding, marginBottom: 0 }} />
      )}
      {width > 0 && (
        <View style={[sceneColumn === "right" ? styles.right : styles.left, listSpacing]}>
          {scenesWidth > 0 && (
            <View testID="scene-column" style={{ width: scenesWidth + 2 * RING_WIDTH }}>
              <SceneGrid
                names={listed}
                cardWidth={scenesWidth}
                across={1}
                leastAspect={1}
                inset={RING_WIDTH}
                onOpen={setOpenScene}
              />
            </View>
          )}
          <View style={styles.fill}>
            <CrashGuard>
              <TileGrid geometry={geometry} onOpenScene={setOpenScene} />
            </CrashGuard>
          </View>
        </View>
      )}
      {studioMode && !hasSideKeys && <TransitionButton wide style={{ margin: padding }} />}
      {openScene !== null && <SceneSheet scene={openScene} onClose={() => setOpenScene(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  left: { flex: 1, flexDirection: "row" },
  right: { flex: 1, flexDirection: "row-reverse" },
});
