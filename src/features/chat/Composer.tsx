import { codePoints, MAX_LENGTH } from "@scenelamp/contract/input";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { radius, space } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { Field } from "../../components/Field";
import { useChat, useSocketStatus } from "./hooks";
import { QuickChips } from "./QuickChips";

/** The chips over the field. A low panel shows one of them, with a button to change. */
export function Composer({ isLow }: { isLow: boolean }) {
  const { t } = useTranslation();
  const isOffline = useSocketStatus() !== "open";
  // Also set by focus, since the keyboard makes a tall panel low and the field must then stay.
  const [prefersField, setPrefersField] = useState(false);
  const change = isLow && (
    <IconButton
      icon={prefersField ? "flash-outline" : "create-outline"}
      label={t(prefersField ? "chat.showQuickMessages" : "chat.write")}
      color="accent"
      fill="well"
      onPress={() => setPrefersField(!prefersField)}
      style={styles.change}
    />
  );
  return (
    <View style={styles.composer}>
      {!(isLow && prefersField) && (
        <View style={styles.row}>
          {change}
          <QuickChips disabled={isOffline} />
        </View>
      )}
      {(!isLow || prefersField) && (
        <View style={styles.row}>
          {change}
          <MessageField autoFocus={isLow} onFocus={() => setPrefersField(true)} />
        </View>
      )}
    </View>
  );
}

function MessageField(focusProps: { autoFocus: boolean; onFocus: () => void }) {
  const { t } = useTranslation();
  const { draft, post } = useChat();
  const text = useStore(draft);
  const [isSending, setSending] = useState(false);
  const excess = codePoints(text.trim()) - MAX_LENGTH.message;
  const canSend = text.trim() !== "" && excess <= 0 && !isSending;

  async function send() {
    if (!canSend) return;
    setSending(true);
    const wasSent = await post(text);
    setSending(false);
    // What was typed meanwhile is the start of the next message.
    if (wasSent) draft.setState((now) => (now.startsWith(text) ? now.slice(text.length) : now));
  }

  return (
    <View style={styles.field}>
      <Field
        {...focusProps}
        labelHidden
        label={t("chat.message")}
        placeholder={t("chat.message")}
        value={text}
        onChangeText={(typed) => draft.setState(typed)}
        error={excess > 0 ? t("chat.tooLongBy", { count: excess }) : null}
        autoCorrect
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => void send()}
        trailing={
          <IconButton
            icon="send"
            label={t("chat.send")}
            color={canSend ? "accent" : "quiet"}
            disabled={!canSend}
            onPress={send}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "flex-start" },
  change: { marginLeft: space.sm, borderRadius: radius.round },
  field: { flex: 1, marginHorizontal: space.sm },
});
