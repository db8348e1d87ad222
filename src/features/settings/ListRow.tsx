import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, themedStyles } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { DragHandle } from "../../components/DragHandle";
import type { IconName } from "../../components/Icon";
import { Row } from "../../components/Row";
import { useSettings, useSyncState } from "./hooks";
import { LIST_ICONS, type EditedList } from "./lists";

export interface RowLook {
  title: string;
  detail?: string;
  icon?: IconName;
}

interface ListRowProps extends RowLook {
  list: EditedList;
  id: string;
  index: number;
  onEdit: () => void;
}

export function ListRow({ list, id, index, title, detail, icon = LIST_ICONS[list], onEdit }: ListRowProps) {
  const { t } = useTranslation();
  const settings = useSettings();
  const refusal = useSyncState(({ refused }) => refused.get(id));
  return (
    <View testID="list-row" style={useStyles().card}>
      <Row
        icon={refusal ? "warning" : icon}
        iconColor={refusal && "warning"}
        title={title}
        detail={refusal ? t(`settings.sync.reason.${refusal}`) : detail}
        label={t("settings.editRow", { name: title })}
        onPress={onEdit}
        trailing={
          <>
            <IconButton
              icon="trash-outline"
              label={t("settings.deleteRow", { name: title })}
              onPress={() => settings.deleteRow(list, id, title)}
            />
            <DragHandle name={title} onStep={(step) => settings.edit.move(list, id, index + step)} />
          </>
        }
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginBottom: space.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
}));
