import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { space } from "../../../app/theme";
import { IconButton } from "../../../components/Button";
import { Field } from "../../../components/Field";
import { PANEL_HEADER_HEIGHT, PanelHeader } from "../../../components/Panel";
import { Placeholder } from "../../../components/Placeholder";
import { useSize } from "../../../shared/useSize";
import { useObsReady } from "../../obs";
import { useSceneNames, useScenes, useScenesState } from "../hooks";
import { cardWidthFor, columnsFor, overviewGrid, searchNames } from "../sceneList";
import { sceneCardHeight } from "./SceneCard";
import { ROW_GAP, SceneGrid } from "./SceneGrid";
import { SceneOptionsSheet } from "./SceneOptionsSheet";

/** On a shelf the next cards peek in, which shows that it scrolls. */
const SHELF_PEEK = 28;
const SHELF_ROWS = 2;

function BackButton() {
  const { t } = useTranslation();
  const { pick } = useScenes();
  const name = useScenesState(
    ({ previous, scenes }) => scenes.find((scene) => scene.name === previous)?.name,
  );
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={name ? t("scenes.backTo", { name }) : t("scenes.back")}
      disabled={!useObsReady() || !name}
      onPress={() => name && pick(name)}
    />
  );
}

function NoScenes({ query }: { query: string | undefined }) {
  const { t } = useTranslation();
  const { setHidden } = useScenes();
  const { all } = useSceneNames();
  if (query) return <Placeholder icon="search" title={t("scenes.noMatch", { query })} />;
  if (all.length === 0)
    return <Placeholder icon="images-outline" title={t("scenes.none")} detail={t("scenes.noneDetail")} />;
  return (
    <Placeholder
      icon="eye-off-outline"
      title={t("scenes.allHidden")}
      action={{ label: t("scenes.showAll"), onPress: () => setHidden(all, false) }}
    />
  );
}

interface ScenesPanelProps {
  onOpen: (name: string) => void;
  /** Inside a scrolling page, the cards sit on a shelf that scrolls sideways. */
  inline?: boolean;
}

export function ScenesPanel({ onOpen, inline }: ScenesPanelProps) {
  const { t } = useTranslation();
  const [{ width, height }, onLayout] = useSize();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState<string | null>(null);
  const [hasOptionsOpen, setOptionsOpen] = useState(false);
  const { cardSize } = useStore(useScenes().view);
  const canvasAspect = useScenesState((state) => state.aspect);
  const { all, listed, hidden } = useSceneNames();
  const query = typed?.trim();
  // A search also finds hidden scenes, which is the quick way to one.
  const names = useMemo(() => (query ? searchNames(all, query) : listed), [all, listed, query]);
  const room = width - 2 * space.md - (inline ? SHELF_PEEK : 0);
  const gridHeight = inline ? Infinity : height - PANEL_HEADER_HEIGHT + space.xs;
  const rowsInView = (cardWidth: number, aspect: number) =>
    Math.floor(gridHeight / (sceneCardHeight(cardWidth, aspect, fontScale) + ROW_GAP));
  const { columns, aspect } =
    cardSize === "small"
      ? overviewGrid(room, canvasAspect, rowsInView)
      : { columns: columnsFor(room, cardSize, canvasAspect), aspect: canvasAspect };

  return (
    <View onLayout={onLayout} style={!inline && styles.fill}>
      {typed === null ? (
        <PanelHeader
          title={t("scenes.title")}
          detail={hidden.size > 0 ? t("scenes.hiddenCount", { count: hidden.size }) : null}
        >
          <BackButton />
          <IconButton icon="search" label={t("scenes.search")} onPress={() => setTyped("")} />
          <IconButton
            icon="options-outline"
            label={t("scenes.options")}
            onPress={() => setOptionsOpen(true)}
          />
        </PanelHeader>
      ) : (
        <View style={styles.search}>
          <Field
            autoFocus
            labelHidden
            label={t("scenes.search")}
            placeholder={t("scenes.search")}
            returnKeyType="search"
            value={typed}
            onChangeText={setTyped}
            trailing={
              <IconButton icon="close" label={t("scenes.endSearch")} onPress={() => setTyped(null)} />
            }
          />
        </View>
      )}
      {names.length === 0 && <NoScenes query={query} />}
      {names.length > 0 && width > 0 && (
        <SceneGrid
          key={`${query}/${cardSize}`}
          names={names}
          cardWidth={cardWidthFor(room, columns)}
          across={inline ? Math.min(SHELF_ROWS, columns) : columns}
          sideways={inline}
          leastAspect={aspect}
          inset={space.md}
          onOpen={onOpen}
        />
      )}
      {hasOptionsOpen && <SceneOptionsSheet onClose={() => setOptionsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
});
