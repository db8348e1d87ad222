import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../app/theme";
import { Panel } from "../components/Panel";
import { HealthStrip } from "../features/health";
import { MixerPanel } from "../features/mixer";
import { MoreOutputsButton } from "../features/outputs";
import { ScenesPanel, StudioModeSwitch } from "../features/scenes";
import { SceneSheet, SourcesPanel } from "../features/sources";
import { useFormFactor } from "../shared/formFactor";
import { useKeyboardOpen } from "../shared/useKeyboardOpen";
import { CardRow } from "./parts/CardRow";
import { LivePage } from "./parts/LivePage";
import { Stage } from "./parts/Stage";
import { TitleWithHealth } from "./parts/TitleWithHealth";

function Bar() {
  return (
    <>
      <TitleWithHealth />
      <MoreOutputsButton />
      <StudioModeSwitch compact />
    </>
  );
}

/** The control room's panels on a phone. The program picture stays in view while they scroll. */
export function StudioScreen() {
  const { isLandscape } = useFormFactor();
  const [openScene, setOpenScene] = useState<string | null>(null);
  // On a small phone the picture and the keyboard would leave no room for search results.
  const makesRoom = useKeyboardOpen() && !isLandscape;
  return (
    <LivePage bar={<Bar />}>
      <View style={[styles.fill, isLandscape && styles.sideBySide]}>
        <View
          testID="studio-stage"
          style={[isLandscape ? styles.stageBeside : styles.stageAbove, makesRoom && styles.away]}
        >
          <Stage narrow />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.fill, isLandscape && styles.scrollerBeside]}
          contentContainerStyle={[styles.panels, isLandscape && styles.panelsBeside]}
        >
          <Panel testID="scenes-panel" inline>
            <ScenesPanel inline onOpen={setOpenScene} />
          </Panel>
          <Panel testID="sources-panel" inline>
            <SourcesPanel onShowAll={setOpenScene} />
          </Panel>
          <Panel inline style={styles.mixer}>
            <MixerPanel />
          </Panel>
          <Panel inline style={styles.health}>
            <HealthStrip />
          </Panel>
          <CardRow wraps />
        </ScrollView>
      </View>
      {openScene !== null && <SceneSheet scene={openScene} onClose={() => setOpenScene(null)} />}
    </LivePage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  // Not `display: "none"`, under which iOS drops native views: the keyboard may be for the stage's own sheet.
  away: { height: 0, padding: 0, marginBottom: space.md, overflow: "hidden" },
  stageAbove: { padding: space.md },
  stageBeside: { flex: 1, justifyContent: "center", padding: space.md, paddingRight: 0 },
  // As wide as on the smallest upright phone, which the panels are laid out for.
  scrollerBeside: { minWidth: 360 },
  panels: { gap: space.md, padding: space.md, paddingTop: 0 },
  panelsBeside: { paddingTop: space.md },
  mixer: { height: 250 },
  health: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
