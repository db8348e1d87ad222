import type { ChatStatus } from "@scenelamp/contract/chat";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { Label } from "../../components/Label";
import { PanelHeader } from "../../components/Panel";
import { Placeholder } from "../../components/Placeholder";
import { useSize } from "../../shared/useSize";
import { ChannelSheet } from "./ChannelSheet";
import { ChatFooter } from "./ChatFooter";
import { EventBar } from "./EventBar";
import { useChatState, useSocketStatus } from "./hooks";
import { MessageList } from "./MessageList";
import { useMissingChat } from "./useMissingChat";

/** Below this height, the header and the second row of the footer give their room to messages. */
const LOW_HEIGHT = 460;
/** A keyboard in landscape leaves less than this, and the field needs it. */
const EVENT_BAR_FROM_HEIGHT = 140;
const LARGE_TEXT_WIDTH = 335;

export function ChatPanel() {
  const { t } = useTranslation();
  const [{ width, height }, onLayout] = useSize();
  const [isEditingChannel, setEditingChannel] = useState(false);
  const missing = useMissingChat(() => setEditingChannel(true));
  const status = useChatState((state) => (missing ? null : state.status));
  const isLow = height < LOW_HEIGHT;

  return (
    <View testID="chat-panel" onLayout={onLayout} style={styles.panel}>
      {status && isLow ? (
        <View style={styles.gap} />
      ) : (
        <PanelHeader title={t("chat.title")} detail={status?.channel} />
      )}
      {missing && <Placeholder {...missing} />}
      {status && width > 0 && (
        <>
          {height >= EVENT_BAR_FROM_HEIGHT && <EventBar />}
          <MessageList size={width >= LARGE_TEXT_WIDTH ? "row" : "body"} empty={<NoMessages {...status} />} />
          <Interruption feed={status.feed} />
          <ChatFooter link={status.link} isLow={isLow} />
        </>
      )}
      {isEditingChannel && <ChannelSheet onClose={() => setEditingChannel(false)} />}
    </View>
  );
}

function NoMessages({ feed, channel }: ChatStatus) {
  const { t } = useTranslation();
  if (feed === "joining") return <Placeholder title={t("chat.joining")} />;
  return (
    <Placeholder
      icon="chatbubbles-outline"
      title={t("chat.quiet")}
      detail={t("chat.quietDetail", { channel })}
    />
  );
}

/** A chat that has stopped must not pass for a quiet one. */
function Interruption({ feed }: Pick<ChatStatus, "feed">) {
  const { t } = useTranslation();
  const isOpen = useSocketStatus() === "open";
  if (isOpen && (feed === "live" || feed === "joining")) return null;
  return (
    <View role="status" aria-live="polite" style={styles.interruption}>
      <Icon name="cloud-offline" color="warning" size={15} />
      <Label size="caption" strong color="warning" style={styles.interruptionWords}>
        {t(isOpen ? "chat.reconnectingTwitch" : "chat.reconnecting")}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingBottom: space.sm },
  gap: { height: space.sm },
  interruption: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  interruptionWords: { flex: 1 },
});
