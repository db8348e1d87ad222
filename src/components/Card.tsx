import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { radius, themedStyles } from "../app/theme";
import { Row, type RowProps } from "./Row";

interface CardProps extends Omit<RowProps, "compact">, Pick<ViewProps, "testID" | "onLayout"> {
  /** Drawn after the row, such as a line along the card's edge. */
  children?: ReactNode;
}

/** One of the small cards under the control room: a glance, a quick control, and a tap for its sheet. */
export function Card({ testID, onLayout, children, ...row }: CardProps) {
  return (
    <View testID={testID} onLayout={onLayout} style={useStyles().card}>
      <Row {...row} compact />
      {children}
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
