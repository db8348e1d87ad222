import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReorderableList from "react-native-reorderable-list";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { Placeholder } from "../../../components/Placeholder";
import { useScenesState, type Side } from "../../scenes";
import { useSideView, useSources } from "../hooks";
import { allPinRows, sceneRows, type SourceRowModel } from "../rows";
import { SourceRow, type RowActions } from "./SourceRow";
import { SourceSheet } from "./SourceSheet";
import { useReairConsent } from "./useReairConsent";

const INLINE_ROWS = 12;

interface SourceListProps {
  /** Without a scene it lists the pins of all scenes. */
  scene?: string;
  side: Side;
  /** Inside a scrolling page: the first rows, and a button that calls this for the rest. */
  onShowAll?: () => void;
  narrow?: boolean;
}

function toggled(keys: ReadonlySet<string>, key: string) {
  const copy = new Set(keys);
  return copy.delete(key) ? copy : copy.add(key);
}

export function SourceList({ scene, side, onShowAll, narrow }: SourceListProps) {
  const { t } = useTranslation();
  const { pins } = useSources();
  const [expanded, setExpanded] = useState<ReadonlySet<string>>(new Set());
  const [inspected, setInspected] = useState<SourceRowModel | null>(null);
  const { change, question } = useReairConsent();
  const options = {
    view: useSideView(side),
    scenes: useScenesState((state) => state.scenes),
    pins: useStore(pins.store),
    expanded,
  };
  const { pinned, rest } = scene === undefined ? allPinRows(options) : sceneRows(scene, options);
  const rows = [...pinned, ...rest];
  const pinIds = pinned.flatMap(({ pinId }) => pinId ?? []);

  const actions = useMemo<RowActions>(
    () => ({
      toggle: (row) => change({ name: row.name, addresses: [row], isShown: !row.isShown, side }),
      expand: (rowKey) => setExpanded((keys) => toggled(keys, rowKey)),
      inspect: setInspected,
    }),
    [change, side],
  );

  function renderRow(row: SourceRowModel, index: number) {
    const place = row.pinId === null || onShowAll ? -1 : pinIds.indexOf(row.pinId);
    const neighbours = place >= 0 && { pinAbove: pinIds[place - 1], pinBelow: pinIds[place + 1] };
    return (
      <SourceRow
        key={row.rowKey}
        {...row}
        {...neighbours}
        actions={actions}
        narrow={narrow}
        opensToNothing={row.isExpanded && (rows[index + 1]?.depth ?? 0) <= row.depth}
        hasRuleAbove={index > 0 && index === pinned.length}
      />
    );
  }

  function movePin({ from, to }: { from: number; to: number }) {
    const moved = rows[from]?.pinId;
    const target = rows
      .slice(0, to + 1)
      .flatMap(({ pinId }) => pinId ?? [])
      .at(-1);
    if (moved && target) pins.move(moved, target);
  }

  function renderRows() {
    if (scene !== undefined && !options.view.containers.has(scene))
      return <Placeholder title={t("sources.loading")} />;
    if (rows.length === 0) {
      return scene === undefined ? (
        <Placeholder icon="star-outline" title={t("sources.noPins")} detail={t("sources.noPinsDetail")} />
      ) : (
        <Placeholder icon="layers-outline" title={t("sources.none")} detail={t("sources.noneDetail")} />
      );
    }
    if (onShowAll) {
      return (
        <View style={styles.rows}>
          {rows.slice(0, INLINE_ROWS).map(renderRow)}
          {rows.length > INLINE_ROWS && (
            <Button kind="plain" label={t("sources.showAll", { count: rows.length })} onPress={onShowAll} />
          )}
        </View>
      );
    }
    return (
      <ReorderableList
        key={scene}
        data={rows}
        keyExtractor={({ rowKey }) => rowKey}
        renderItem={({ item, index }) => renderRow(item, index)}
        onReorder={movePin}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
    );
  }

  return (
    <>
      {renderRows()}
      {question}
      {inspected && <SourceSheet source={inspected.name} onClose={() => setInspected(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { paddingBottom: 10 } });
