import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useRoutes } from "../../app/navigation/routes";
import { radius, space, themedStyles, useColors } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { Label } from "../../components/Label";
import { Tappable } from "../../components/Tappable";
import { useSettingsValue } from "../settings";
import { useChat } from "./hooks";

export function QuickChips({ disabled }: { disabled: boolean }) {
  const styles = useStyles();
  const quickMessages = useSettingsValue((settings) => settings.quickMessages);
  if (quickMessages.length === 0) return <NoQuickMessages />;
  return (
    <FlatList
      horizontal
      data={quickMessages}
      renderItem={({ item }) => <Chip text={item.text} disabled={disabled} />}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.chips}
    />
  );
}

function Chip({ text, disabled }: { text: string; disabled: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useColors();
  const chat = useChat();
  const progress = useStore(chat.progress, (posts) => posts.get(text));
  return (
    <Tappable
      label={t("chat.post", { text })}
      aria-busy={progress === "sending"}
      disabled={disabled}
      onPress={() => chat.post(text)}
      style={styles.chip}
    >
      {/* The text keeps its room under the mark, so that no chip moves under a finger. */}
      <Label dense strong numberOfLines={1} style={progress && styles.covered}>
        {text}
      </Label>
      {progress && (
        <View style={[StyleSheet.absoluteFill, styles.mark]}>
          {progress === "sent" ? (
            <Icon name="checkmark" color="healthy" />
          ) : (
            <ActivityIndicator aria-hidden color={accent} />
          )}
        </View>
      )}
    </Tappable>
  );
}

function NoQuickMessages() {
  const { t } = useTranslation();
  const styles = useStyles();
  const routes = useRoutes();
  const [state, advice] = [t("chat.noQuickMessages"), t("common.addInSettings")];
  return (
    <Tappable
      label={`${state}. ${advice}`}
      onPress={() => routes.navigate("QuickMessages")}
      style={styles.none}
    >
      <Icon name="flash-outline" color="quiet" size={18} />
      <View style={styles.noneWords}>
        <Label dense size="caption" color="quiet" numberOfLines={1}>
          {state}
        </Label>
        <Label dense size="caption" strong color="accent" numberOfLines={1}>
          {advice}
        </Label>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { gap: space.sm, paddingHorizontal: space.sm },
  chip: {
    alignItems: "center",
    justifyContent: "center",
    maxWidth: 170,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
  covered: { opacity: 0 },
  mark: { alignItems: "center", justifyContent: "center" },
  none: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.sm,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.line,
    borderRadius: radius.control,
  },
  noneWords: { flex: 1 },
}));
