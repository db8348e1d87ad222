import { StyleSheet } from "react-native";
import { space } from "../app/theme";
import { Page } from "../components/Page";
import { Panel } from "../components/Panel";
import { ChatPanel } from "../features/chat";
import { ShowBar } from "./parts/ShowBar";

export function ChatScreen() {
  return (
    <>
      <Page fixed edges={["top", "left", "right"]}>
        <Panel style={styles.panel}>
          <ChatPanel />
        </Panel>
      </Page>
      <ShowBar />
    </>
  );
}

const styles = StyleSheet.create({ panel: { margin: space.md } });
