import { MAX_SOUND_SEARCH_LENGTH, type SoundEntry } from "@scenelamp/contract/companion";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { space, themedStyles } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { Field } from "../../components/Field";
import { Label } from "../../components/Label";
import { Placeholder } from "../../components/Placeholder";
import { Row } from "../../components/Row";
import { Sheet } from "../../components/Sheet";
import { sleep } from "../../shared/waiting";
import { reasonOf } from "./failure";
import { useCompanion, useCompanionState } from "./hooks";

const TYPING_PAUSE_MS = 250;

function useListing(folder: string | undefined, search: string) {
  const { browseSounds } = useCompanion();
  return useQuery({
    queryKey: ["companion", "sounds", folder, search],
    gcTime: 0,
    async queryFn({ signal }) {
      // A search walks the disk of a PC that is streaming, so it waits until the typing pauses.
      if (search) await sleep(TYPING_PAUSE_MS);
      return signal.aborted ? null : browseSounds({ folder, search });
    },
  });
}

interface SoundBrowserProps {
  onPick: (sound: SoundEntry) => void;
  onClose: () => void;
}

export function SoundBrowser({ onPick, onClose }: SoundBrowserProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pc } = useCompanionState();
  const [trail, setTrail] = useState<SoundEntry[]>([]);
  const [typed, setTyped] = useState("");
  const search = typed.trim();
  const { data: listing, error, refetch } = useListing(trail.at(-1)?.path, search);

  function goTo(next: SoundEntry[]) {
    setTrail(next);
    setTyped("");
  }

  function content() {
    if (error)
      return (
        <Placeholder
          icon="alert-circle-outline"
          title={t("companion.browser.failed")}
          detail={t(`companion.failures.${reasonOf(error)}`, { file: trail.at(-1)?.title })}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      );
    if (!listing) return <Placeholder title={t("companion.browser.loading")} />;

    const { folders, sounds, truncated } = listing;
    if (folders.length + sounds.length === 0)
      return (
        <Placeholder
          icon={search ? "search" : "folder-open-outline"}
          title={search ? t("companion.browser.noMatch", { search }) : t("companion.browser.empty")}
          detail={t(truncated ? "companion.browser.truncated" : "companion.browser.emptyDetail")}
        />
      );
    return (
      <FlatList
        data={[...folders, ...sounds]}
        keyExtractor={({ path }) => path}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) =>
          index < folders.length ? (
            <Row icon="folder" iconColor="quiet" title={item.title} onPress={() => goTo([...trail, item])} />
          ) : (
            <Row
              icon="volume-high"
              title={item.title}
              detail={item.path.split(/[\\/]/).slice(-2).join(" › ")}
              label={t("companion.browser.choose", { name: item.title })}
              trailing={<View />}
              onPress={() => onPick(item)}
            />
          )
        }
        ListFooterComponent={
          truncated ? (
            <Label color="quiet" centered style={styles.more}>
              {t("companion.browser.truncated")}
            </Label>
          ) : null
        }
      />
    );
  }

  return (
    <Sheet
      roomy="tall"
      title={t("companion.browser.title")}
      subtitle={[pc?.name, ...trail.map(({ title }) => title)].join(" › ")}
      onClose={onClose}
    >
      <View style={styles.bar}>
        <IconButton
          icon="arrow-back"
          color="ink"
          fill="well"
          label={t("companion.browser.up")}
          disabled={trail.length === 0}
          onPress={() => goTo(trail.slice(0, -1))}
        />
        <View style={styles.search}>
          <Field
            labelHidden
            label={t("companion.browser.search")}
            placeholder={t("companion.browser.search")}
            inputMode="search"
            maxLength={MAX_SOUND_SEARCH_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      </View>
      {content()}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    gap: space.sm,
    padding: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  search: { flex: 1 },
  more: { padding: space.lg },
}));
