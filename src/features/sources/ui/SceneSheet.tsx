import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../../app/theme";
import { Button } from "../../../components/Button";
import { Panel } from "../../../components/Panel";
import { Sheet } from "../../../components/Sheet";
import { useFormFactor } from "../../../shared/formFactor";
import { useSize } from "../../../shared/useSize";
import { useObsReady } from "../../obs";
import { Monitor, useScenes, useScenesState } from "../../scenes";
import { SourceList } from "./SourceList";
import { StageMonitor } from "./StageMonitor";
import { useSheetSubject } from "./useSheetSubject";

/** A scene opened without airing it: a large picture and its sources, to prepare it. */
export function SceneSheet({ scene: openedAs, onClose }: { scene: string; onClose: () => void }) {
  const { t } = useTranslation();
  const scene = useSheetSubject(openedAs, onClose);
  const { pick } = useScenes();
  const { isLandscape } = useFormFactor();
  const studioMode = useScenesState((state) => state.studioMode);
  const isOnProgram = useScenesState((state) => state.program === scene);
  const hasNowhereToGo = isOnProgram && !studioMode;
  const aspect = useScenesState((state) => state.aspect);
  const [room, onLayout] = useSize();
  const width = Math.min(room.width, room.height * aspect);
  const pictureStyle = [styles.picture, { width, height: width / aspect }];
  const isGone = useScenesState((state) => !state.scenes.some(({ name }) => name === scene));

  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);

  return (
    <Sheet
      roomy
      title={scene}
      subtitle={t(isOnProgram ? "scenes.sheet.onProgram" : "scenes.sheet.offAir")}
      onClose={onClose}
    >
      <View style={[styles.content, isLandscape && styles.sideBySide]}>
        <View style={[styles.stage, isLandscape && styles.fill]}>
          <View onLayout={onLayout} style={[styles.pictureRoom, isLandscape ? styles.fill : styles.wide]}>
            {isOnProgram ? (
              <StageMonitor side="program" testID="scene-picture" style={pictureStyle} />
            ) : (
              <Monitor source={scene} testID="scene-picture" style={pictureStyle} />
            )}
          </View>
          <Button
            kind={hasNowhereToGo ? "secondary" : "primary"}
            label={t(studioMode ? "scenes.sheet.preview" : "scenes.sheet.air")}
            disabled={!useObsReady() || hasNowhereToGo}
            onPress={() => {
              void pick(scene);
              onClose();
            }}
          />
        </View>
        <Panel inline={isLandscape} style={[styles.list, isLandscape && styles.listBeside]}>
          <SourceList scene={scene} side={isOnProgram ? "program" : "preview"} />
        </Panel>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: space.md, padding: space.md },
  sideBySide: { flexDirection: "row" },
  stage: { gap: space.md },
  pictureRoom: { alignItems: "center", justifyContent: "center" },
  picture: { position: "absolute" },
  fill: { flex: 1 },
  wide: { aspectRatio: 16 / 9 },
  list: { paddingTop: 10 },
  listBeside: { width: "34.5%", minWidth: 290 },
});
