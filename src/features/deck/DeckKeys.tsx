import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { space } from "../../app/theme";
import { CrashGuard } from "../../components/CrashGuard";
import { MuteKey } from "../mixer";
import { RecordKey, StreamKey } from "../outputs";

/** Live, Rec, Mic and Desktop: in a row, or as two pairs above each other. */
export function DeckKeys({ inRow, style }: { inRow?: boolean; style: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.keys, inRow && styles.row, style]}>
      <CrashGuard>
        <View style={styles.pair}>
          <StreamKey />
          <RecordKey />
        </View>
        <View style={styles.pair}>
          <MuteKey slot="mic" />
          <MuteKey slot="desktop" />
        </View>
      </CrashGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { gap: space.sm },
  row: { flexDirection: "row" },
  pair: { flex: 1, flexDirection: "row", gap: space.sm },
});
