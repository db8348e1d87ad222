import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { space, themedStyles } from "../../app/theme";
import { CrashGuard } from "../../components/CrashGuard";
import { Page } from "../../components/Page";
import { LinkRequired } from "../../features/connections";

/** A tab that needs OBS: a bar that reaches under the status bar, over content that fits the screen. */
export function LivePage({ bar, children }: { bar: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <LinkRequired>
      <SafeAreaView edges={["top", "left", "right"]} style={styles.backing}>
        <View style={styles.bar}>
          <CrashGuard>{bar}</CrashGuard>
        </View>
      </SafeAreaView>
      <Page fixed edges={["left", "right"]}>
        {children}
      </Page>
    </LinkRequired>
  );
}

const useStyles = themedStyles((colors) => ({
  backing: { backgroundColor: colors.panel },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
