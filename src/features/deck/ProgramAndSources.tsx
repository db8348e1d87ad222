import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { Panel } from "../../components/Panel";
import { useFormFactor } from "../../shared/formFactor";
import { useScenesState } from "../scenes";
import { SourcesPanel, StageMonitor } from "../sources";

/** Takes the room of the tiles while there are none. */
export function ProgramAndSources({ onOpenScene }: { onOpenScene: (name: string) => void }) {
  const { isTablet, isLandscape } = useFormFactor();
  const aspectRatio = useScenesState(({ aspect }) => Math.max(16 / 9, aspect));
  return (
    <View style={[styles.both, isLandscape && styles.sideBySide]}>
      <View style={isLandscape && styles.pictureBeside}>
        <StageMonitor side="program" testID="deck-picture" style={{ aspectRatio }} />
      </View>
      <Panel inline style={isLandscape && styles.sourcesBeside}>
        <SourcesPanel narrow={!isTablet} onShowAll={onOpenScene} />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { gap: space.md },
  sideBySide: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start" },
  pictureBeside: { flexGrow: 3, flexBasis: 200 },
  sourcesBeside: { flexGrow: 1, flexBasis: 230 },
});
