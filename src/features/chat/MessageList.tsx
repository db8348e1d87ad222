import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { radius, space, themedStyles } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { Label } from "../../components/Label";
import { Tappable } from "../../components/Tappable";
import { useChat, useVisibleChat } from "./hooks";
import { MessageRow } from "./MessageRow";
import { createRowKeys, type KeyedMessage } from "./rowKeys";

const HOLD_FROM_OFFSET = 12;
const COUNTED_AT_MOST = 99;

interface MessageListProps {
  size: "body" | "row";
  empty: ReactNode;
}

export function MessageList({ size, empty }: MessageListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setHeld } = useChat();
  const { messages, held, badges, status } = useVisibleChat();
  const list = useRef<FlatList<KeyedMessage>>(null);
  const channel = status?.channel ?? "";
  const shown = held?.messages ?? messages;
  const [withKeys] = useState(createRowKeys);
  const newestFirst = useMemo(() => withKeys(shown).reverse(), [withKeys, shown]);
  const isEmpty = shown.length === 0;

  // A list that goes takes its scroll position with it.
  useEffect(() => () => setHeld(false), [setHeld, isEmpty]);

  const renderMessage = useCallback(
    ({ item }: { item: KeyedMessage }) => (
      <MessageRow message={item.message} channel={channel} badgeArt={badges} size={size} />
    ),
    [channel, badges, size],
  );
  const holdIfScrolled = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setHeld(nativeEvent.contentOffset.y > HOLD_FROM_OFFSET),
    [setHeld],
  );

  function resume() {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setHeld(false);
  }

  if (isEmpty) return empty;
  return (
    <View style={styles.frame}>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t("chat.messages")}
        aria-live="off"
        tabIndex={0}
        data={newestFirst}
        renderItem={renderMessage}
        onScroll={holdIfScrolled}
        scrollEventThrottle={16}
        // In a raid every batch replaces all rows, so draw little more than fits until someone scrolls.
        windowSize={held ? 7 : 1.5}
        showsVerticalScrollIndicator={held !== null}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      <View style={styles.fade} />
      {held && <ResumePill missed={held.missed} onPress={resume} />}
    </View>
  );
}

function ResumePill({ missed, onPress }: { missed: number; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = missed > COUNTED_AT_MOST ? `${COUNTED_AT_MOST}+` : missed;
  const text = missed > 0 ? t("chat.newMessages", { count: missed, amount }) : t("chat.backToLatest");
  return (
    <Tappable label={text} onPress={onPress} style={styles.pillTarget}>
      <View style={styles.pill}>
        <Icon name="arrow-down" color="onAccent" size={16} />
        <Label strong tabular color="onAccent" numberOfLines={1}>
          {text}
        </Label>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: "hidden" },
  content: { paddingVertical: space.sm },
  fade: {
    position: "absolute",
    top: -space.xl,
    left: 0,
    right: 0,
    height: space.xl,
    boxShadow: `0 6px 8px 4px ${colors.panel}`,
  },
  pillTarget: { position: "absolute", bottom: 0, alignSelf: "center", justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
