import { StyleSheet, View } from "react-native";
import { ConnectionTitle } from "../../features/connections";
import { HealthLine, useTroubleColor } from "../../features/health";

export function TitleWithHealth() {
  return (
    <View style={styles.fill}>
      <ConnectionTitle detail={<HealthLine />} dotColor={useTroubleColor()} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
