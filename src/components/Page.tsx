import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";
import { READING_WIDTH, space, themedStyles } from "../app/theme";
import { CrashGuard } from "./CrashGuard";
import { KeyboardRoom } from "./KeyboardRoom";

interface PageProps {
  children: ReactNode;
  /** The edges that no header or tab bar keeps clear. */
  edges?: Edge[];
  /** Fills the screen and leaves scrolling to its content, in place of one scrolling column. */
  fixed?: boolean;
}

/** The frame of every screen. */
export function Page({ children, edges = ["left", "right", "bottom"], fixed }: PageProps) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.page}>
      <KeyboardRoom>
        <CrashGuard>
          {fixed ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroller}>
              <View style={styles.column}>{children}</View>
            </ScrollView>
          )}
        </CrashGuard>
      </KeyboardRoom>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  scroller: { flexGrow: 1, alignItems: "center" },
  column: { flexGrow: 1, width: "100%", maxWidth: READING_WIDTH, gap: space.xl, padding: space.lg },
}));
