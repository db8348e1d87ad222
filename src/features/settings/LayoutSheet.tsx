import { MAX_COLUMNS, MIN_COLUMNS, SCENE_COLUMNS } from "@scenelamp/contract/settings";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { Segmented } from "../../components/Segmented";
import { Sheet } from "../../components/Sheet";
import { useReadOnly, useSettings, useSettingsValue, useWebsite } from "./hooks";
import { LayoutSketch } from "./LayoutSketch";

const COLUMN_COUNTS = Array.from(
  { length: MAX_COLUMNS - MIN_COLUMNS + 1 },
  (_, index) => MIN_COLUMNS + index,
);

/** The deck's columns and scene column. A choice is saved as it is made. */
export function LayoutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { edit } = useSettings();
  const { columns, sceneColumn } = useSettingsValue((settings) => settings);
  const website = useWebsite();
  return (
    <Sheet
      title={t("settings.layout.title")}
      subtitle={useReadOnly() ? t("settings.staysHere") : undefined}
      onClose={onClose}
    >
      <View style={styles.editor}>
        <LayoutSketch columns={columns} sceneColumn={sceneColumn} />
        <View style={styles.choices}>
          <Group padded title={t("settings.layout.columns")}>
            <Segmented
              label={t("settings.layout.columns")}
              options={COLUMN_COUNTS.map((value) => ({ value, label: String(value) }))}
              value={columns}
              onChange={(value) => edit.setField("columns", value)}
            />
          </Group>
          <Group padded title={t("settings.layout.sceneColumn")}>
            <Segmented
              label={t("settings.layout.sceneColumn")}
              options={SCENE_COLUMNS.map((value) => ({ value, label: t(`settings.layout.place.${value}`) }))}
              value={sceneColumn}
              onChange={(value) => edit.setField("sceneColumn", value)}
            />
          </Group>
        </View>
      </View>
      <Group>
        <Row
          icon="globe"
          title={t("settings.layout.arrange")}
          detail={
            website
              ? t("settings.layout.arrangeAt", { address: website.address })
              : t("settings.layout.arrangeAnywhere")
          }
          onPress={website?.open}
        />
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Side by side where the sheet is wide, so that a phone on its side shows a choice and its effect at once.
  editor: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.lg },
  choices: { flexGrow: 1, flexBasis: 280, gap: space.lg },
});
