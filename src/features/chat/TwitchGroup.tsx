import type { ChatStatus } from "@scenelamp/contract/chat";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Confirmation } from "../../components/Confirmation";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { useSignedIn } from "../account";
import { useReadOnly, useSettingsValue } from "../settings";
import { ChannelSheet } from "./ChannelSheet";
import { useChat, useChatState } from "./hooks";

export function TwitchGroup() {
  const { t } = useTranslation();
  const chat = useChat();
  const isSignedIn = useSignedIn();
  const isReadOnly = useReadOnly();
  const isLinking = useStore(chat.isLinking);
  const channel = useSettingsValue((settings) => settings.twitchChannel);
  const status = useChatState((state) => (isSignedIn ? state.status : null));
  const [opened, setOpened] = useState<"channel" | "disconnect" | null>(null);
  const close = () => setOpened(null);

  return (
    <>
      <Group title={t("chat.twitch.title")} footer={isReadOnly ? t("chat.twitch.readOnly") : undefined}>
        <Row
          icon="chatbubbles"
          title={t("chat.twitch.channel")}
          detail={channel || t("chat.twitch.noChannel")}
          disabled={isReadOnly}
          onPress={() => setOpened("channel")}
        />
        {status ? (
          <LinkRow {...status} disabled={isLinking} />
        ) : (
          <NoLinkRow why={t(isSignedIn ? "chat.obstacles.offline" : "chat.twitch.why.signedOut")} />
        )}
        {status?.login && (
          <Row
            danger
            icon="unlink"
            title={t("chat.twitch.disconnect")}
            onPress={() => setOpened("disconnect")}
          />
        )}
      </Group>
      {opened === "channel" && <ChannelSheet onClose={close} />}
      {opened === "disconnect" && (
        <Confirmation
          danger
          title={t("chat.twitch.disconnectTitle")}
          detail={t("chat.twitch.disconnectDetail")}
          confirmLabel={t("chat.twitch.disconnectConfirm")}
          busy={isLinking}
          onConfirm={() => chat.disconnectTwitch().then(close)}
          onCancel={close}
        />
      )}
    </>
  );
}

function NoLinkRow({ why }: { why: string }) {
  const { t } = useTranslation();
  return <Row icon="link" iconColor="quiet" title={t("chat.twitch.posting")} detail={why} />;
}

function LinkRow({ link, login, channel, followsDenied, disabled }: ChatStatus & { disabled: boolean }) {
  const { t } = useTranslation();
  const { connectTwitch } = useChat();
  if (link === "notSetUp") return <NoLinkRow why={t("chat.twitch.why.notSetUp")} />;
  if (link === "linked")
    return (
      <Row
        icon="checkmark-circle"
        iconColor="healthy"
        title={t("chat.twitch.connectedAs", { login })}
        detail={t(followsDenied ? "chat.twitch.postsOnly" : "chat.twitch.postsAndFollows", { channel })}
      />
    );
  return (
    <Row
      icon={link === "expired" ? "warning" : "link"}
      iconColor={link === "expired" ? "warning" : "accent"}
      title={t("chat.twitch.connect")}
      detail={t(`chat.twitch.why.${link}`)}
      disabled={disabled}
      onPress={connectTwitch}
    />
  );
}
