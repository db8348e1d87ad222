import { View } from "react-native";
import { radius, themedStyles } from "../app/theme";
import { Row, type RowProps } from "./Row";

/** One of the small cards under the control room: a glance, a quick control, and a tap for its sheet. */
export function Card({ testID, ...row }: Omit<RowProps, "compact"> & { testID?: string }) {
  return (
    <View testID={testID} style={useStyles().card}>
      <Row {...row} compact />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    justifyContent: "center",
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
}));
