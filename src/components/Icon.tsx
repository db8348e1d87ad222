import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorRole } from "@scenelamp/contract/palette";
import { View } from "react-native";
import { themedStyles, useColors } from "../app/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

export function Icon({ name, color = "ink", size = 20 }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

/** An icon on a small rounded square, as at the start of a row. */
export function IconWell({ name, color = "accent", size = 36 }: IconProps) {
  return (
    <View style={[useStyles().well, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon name={name} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  well: { alignItems: "center", justifyContent: "center", backgroundColor: colors.well },
}));
