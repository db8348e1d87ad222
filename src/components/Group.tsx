import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, themedStyles } from "../app/theme";
import { Label } from "./Label";

interface GroupProps {
  title?: string;
  footer?: string;
  /** For content other than rows, which bring their own padding and get a line between them. */
  padded?: boolean;
  children: ReactNode;
}

/** A rounded group of rows under a small capital heading. */
export function Group({ title, footer, padded, children }: GroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Label role="heading" size="caption" strong color="quiet" style={styles.title}>
          {title}
        </Label>
      ) : null}
      <View style={[styles.card, padded && styles.padded]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && !padded && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Label size="caption" color="quiet" style={styles.footer}>
          {footer}
        </Label>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs, textTransform: "uppercase", letterSpacing: 0.6 },
  card: {
    overflow: "hidden",
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  padded: { gap: space.md, padding: space.md },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: 62, backgroundColor: colors.line },
  footer: { paddingHorizontal: space.xs },
}));
