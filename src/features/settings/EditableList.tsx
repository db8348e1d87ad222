import { MAX_LIST_LENGTH, type Row } from "@scenelamp/contract/settings";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { READING_WIDTH, space } from "../../app/theme";
import { Button } from "../../components/Button";
import { Label } from "../../components/Label";
import { Notice } from "../../components/Notice";
import { Placeholder } from "../../components/Placeholder";
import { useSettings, useSettingsValue, useSyncState } from "./hooks";
import { ListRow, type RowLook } from "./ListRow";
import { LIST_ICONS, type EditedList } from "./lists";
import { SyncNotice } from "./SyncNotice";

export interface RowSheetProps<List extends EditedList> {
  /** Undefined for a new row. */
  row: Row<List> | undefined;
  onClose: () => void;
}

interface EditableListProps<List extends EditedList> {
  list: List;
  lookOf: (row: Row<List>) => RowLook;
  renderSheet: (props: RowSheetProps<List>) => ReactNode;
}

export function EditableList<List extends EditedList>({
  list,
  lookOf,
  renderSheet,
}: EditableListProps<List>) {
  const { t } = useTranslation();
  const { edit } = useSettings();
  const rows = useSettingsValue((lists: { [Name in EditedList]: Row<Name>[] }): Row<List>[] => lists[list]);
  const isLoading = useSyncState(({ phase, isLoaded }) => phase === "syncing" && !isLoaded);
  const [sheet, setSheet] = useState<{ row?: Row<List> } | null>(null);
  // Sideways swipes are left to the navigator, which goes back on them.
  const [upAndDown] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  const topic: EditedList = list;
  const about = t(`settings.${topic}.about`);

  return (
    <>
      {rows.length > 0 ? (
        <ReorderableList
          data={rows}
          panGesture={upAndDown}
          windowSize={5}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ListRow
              list={list}
              id={item.id}
              index={index}
              {...lookOf(item)}
              onEdit={() => setSheet({ row: item })}
            />
          )}
          onReorder={({ from, to }) => rows[from] && edit.move(list, rows[from].id, to)}
          ListHeaderComponent={
            <View style={styles.header}>
              <SyncNotice />
              <Label color="quiet" style={styles.about}>
                {about}
              </Label>
            </View>
          }
          style={styles.list}
          contentContainerStyle={styles.column}
        />
      ) : (
        <>
          <View style={[styles.column, styles.header]}>
            <SyncNotice />
          </View>
          {isLoading ? (
            <Placeholder title={t("settings.sync.syncing.title")} />
          ) : (
            <Placeholder icon={LIST_ICONS[list]} title={t(`settings.${topic}.empty`)} detail={about} />
          )}
        </>
      )}
      <View style={[styles.column, styles.footer]}>
        {rows.length < MAX_LIST_LENGTH ? (
          <Button icon="add" label={t(`settings.${topic}.add`)} onPress={() => setSheet({})} />
        ) : (
          <Notice title={t("settings.listFull", { max: MAX_LIST_LENGTH })} />
        )}
      </View>
      {sheet && renderSheet({ row: sheet.row, onClose: () => setSheet(null) })}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { alignSelf: "center", width: "100%", maxWidth: READING_WIDTH, paddingHorizontal: space.lg },
  header: { gap: space.md, paddingTop: space.lg, paddingBottom: space.md },
  about: { paddingHorizontal: space.xs },
  footer: { paddingTop: space.sm, paddingBottom: space.md },
});
