import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Panel } from "../components/Panel";
import { ChatPanel } from "../features/chat";
import { ConnectionTitle } from "../features/connections";
import { HealthStrip } from "../features/health";
import { MixerPanel } from "../features/mixer";
import { OutputButtons } from "../features/outputs";
import { ScenesPanel, StudioModeSwitch, useScenesState } from "../features/scenes";
import { SceneSheet, SourcesPanel } from "../features/sources";
import { useFormFactor } from "../shared/formFactor";
import { useKeyboardOpen } from "../shared/useKeyboardOpen";
import { useSize } from "../shared/useSize";
import { CardRow } from "./parts/CardRow";
import { LivePage } from "./parts/LivePage";
import { GAP, roomLayout } from "./parts/roomLayout";
import { Stage } from "./parts/Stage";

const FULL_BAR_WIDTH = 1120;
const FULL_OUTPUTS_WIDTH = 960;

function Bar() {
  const { width } = useWindowDimensions();
  return (
    <>
      <View style={styles.title}>
        <ConnectionTitle />
      </View>
      <View style={styles.fill}>
        <HealthStrip />
      </View>
      <StudioModeSwitch compact={width < FULL_BAR_WIDTH} />
      <OutputButtons compact={width < FULL_OUTPUTS_WIDTH} />
    </>
  );
}

export function ControlRoomScreen() {
  const { isLandscape } = useFormFactor();
  const [size, onLayout] = useSize();
  const [openScene, setOpenScene] = useState<string | null>(null);
  const aspect = useScenesState((state) => state.aspect);
  const studioMode = useScenesState((state) => state.studioMode);
  const isTyping = useKeyboardOpen();
  const layout = roomLayout(size, { isLandscape, aspect, studioMode, isTyping });

  return (
    <LivePage bar={<Bar />}>
      <View style={styles.room}>
        <View onLayout={onLayout} style={styles.fill}>
          {size.width > 0 && (
            <>
              <Stage style={[styles.placed, layout.stage]} />
              <Panel testID="scenes-panel" style={[styles.placed, layout.scenes]}>
                <ScenesPanel onOpen={setOpenScene} />
              </Panel>
              <Panel testID="sources-panel" style={[styles.placed, layout.sources]}>
                <SourcesPanel />
              </Panel>
              <Panel style={[styles.placed, layout.mixer]}>
                <MixerPanel />
              </Panel>
              <Panel style={[styles.placed, layout.chat]}>
                <ChatPanel />
              </Panel>
            </>
          )}
        </View>
        <View style={isTyping && styles.folded}>
          <CardRow wraps={!isLandscape} />
        </View>
      </View>
      {openScene !== null && <SceneSheet scene={openScene} onClose={() => setOpenScene(null)} />}
    </LivePage>
  );
}

const styles = StyleSheet.create({
  title: { width: "17%" },
  fill: { flex: 1 },
  room: { flex: 1, gap: GAP, padding: GAP },
  placed: { position: "absolute" },
  // Not display: none, under which iOS would also close a card's open sheet.
  folded: { height: 0, marginTop: -GAP, overflow: "hidden" },
});
