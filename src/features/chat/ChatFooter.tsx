import type { ChatStatus } from "@scenelamp/contract/chat";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { space } from "../../app/theme";
import { Button } from "../../components/Button";
import { Label } from "../../components/Label";
import { Composer } from "./Composer";
import { useChat } from "./hooks";

/** The ways to post, or what stands in their way. */
export function ChatFooter({ link, isLow }: { link: ChatStatus["link"]; isLow: boolean }) {
  const { t } = useTranslation();
  const chat = useChat();
  const isLinking = useStore(chat.isLinking);
  if (link === "linked") return <Composer isLow={isLow} />;
  return (
    <View style={styles.footer}>
      <Label size="caption" color={link === "expired" ? "warning" : "quiet"} centered>
        {t(`chat.twitch.why.${link}`)}
      </Label>
      {link !== "notSetUp" && (
        <Button
          kind="secondary"
          icon="link"
          label={t("chat.twitch.connect")}
          busy={isLinking}
          onPress={chat.connectTwitch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 6, paddingTop: space.xs, paddingHorizontal: space.sm } });
