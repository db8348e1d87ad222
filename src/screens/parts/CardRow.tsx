import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { CrashGuard } from "../../components/CrashGuard";
import { LinksCard, MusicCard } from "../../features/companion";
import { LightsCard } from "../../features/lights";
import { RankCard } from "../../features/rank";

const CARDS = [MusicCard, LinksCard, LightsCard, RankCard];

/** A card with nothing to show draws nothing, and the others take its room. */
export function CardRow({ wraps }: { wraps: boolean }) {
  return (
    <View style={[styles.row, wraps && styles.wrapping]}>
      {CARDS.map((Card, index) => (
        <CrashGuard key={index}>
          <Card />
        </CrashGuard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  wrapping: { flexWrap: "wrap" },
});
