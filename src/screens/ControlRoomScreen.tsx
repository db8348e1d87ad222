import { View } from "react-native";
import { space, themedStyles } from "../app/theme";
import { Page } from "../components/Page";
import { Panel } from "../components/Panel";
import { ChatPanel } from "../features/chat";
import { ConnectionTitle, LinkBanner, LinkRequired } from "../features/connections";
import { HealthStrip } from "../features/health";
import { MixerPanel } from "../features/mixer";
import { OutputButtons } from "../features/outputs";
import { CardRow } from "./parts/CardRow";

export function ControlRoomScreen() {
  const styles = useStyles();
  return (
    <Page fixed edges={["top", "left", "right"]}>
      <LinkRequired>
        <View style={styles.bar}>
          <View style={{ width: 190 }}>
            <ConnectionTitle />
          </View>
          <View style={{ flex: 1 }}>
            <HealthStrip />
          </View>
          <View style={{ width: 140 }} />
          <OutputButtons />
        </View>
        <View style={styles.room}>
          <View style={styles.columns}>
            <View style={{ flex: 1.8 }}>
              <LinkBanner />
            </View>
            <Panel style={{ height: 220, alignSelf: "flex-end" }}>
              <MixerPanel />
            </Panel>
            <Panel>
              <ChatPanel />
            </Panel>
          </View>
          <CardRow wraps={false} />
        </View>
      </LinkRequired>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    height: 62,
    paddingHorizontal: space.lg,
    backgroundColor: colors.panel,
  },
  room: { flex: 1, gap: space.md, padding: space.md },
  columns: { flex: 1, flexDirection: "row", gap: space.md },
}));
