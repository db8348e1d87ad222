import { StyleSheet, View } from "react-native";
import { ConnectionTitle } from "../../features/connections";
import { HealthLine, useTroubleColor } from "../../features/health";
import { useSize } from "../../shared/useSize";

const LAMP_ROOM = 14;

export function TitleWithHealth() {
  const [{ width }, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ConnectionTitle detail={<HealthLine room={width - LAMP_ROOM} />} dotColor={useTroubleColor()} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
