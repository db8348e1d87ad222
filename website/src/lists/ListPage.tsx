import { MAX_LIST_LENGTH, type ListName, type Row } from "@scenelamp/contract/settings";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { IoAdd } from "react-icons/io5";
import { useReadOnly } from "../account/hooks";
import { Button } from "../components/Button";
import { useShowDialog } from "../components/Dialog";
import { Page } from "../components/Page";
import { Placeholder } from "../components/Placeholder";
import { Group } from "../components/Row";
import { PAGE_ICONS } from "../icons";
import { ListRow, type RowWords } from "./ListRow";
import { SortableList } from "./SortableList";

export type EditedList = Exclude<ListName, "tiles">;

interface ListPageProps<List extends EditedList> {
  list: List;
  rows: Row<List>[];
  describe: (row: Row<List>) => RowWords;
  form: ComponentType<{ row?: Row<List> }>;
}

export function ListPage<List extends EditedList>({
  rows,
  describe,
  form: Form,
  ...props
}: ListPageProps<List>) {
  const list: EditedList = props.list;
  const { t } = useTranslation();
  const show = useShowDialog();
  const isFull = rows.length >= MAX_LIST_LENGTH;
  const canAdd = !useReadOnly() && !isFull;
  const add = (
    <Button icon={IoAdd} disabled={!canAdd} onClick={() => show(<Form />)}>
      {t(`lists.${list}.add`)}
    </Button>
  );

  return (
    <Page title={t(`lists.${list}.title`)} about={t(`lists.${list}.about`)} action={add}>
      {isFull && <p className="caption">{t("lists.full", { max: MAX_LIST_LENGTH })}</p>}
      <Group>
        {rows.length === 0 ? (
          <Placeholder
            icon={PAGE_ICONS[list]}
            title={t(`lists.${list}.empty`)}
            detail={t(`lists.${list}.emptyDetail`)}
          />
        ) : (
          <SortableList list={list} rows={rows} nameOf={(row) => describe(row).name}>
            {rows.map((row) => (
              <ListRow
                key={row.id}
                list={list}
                id={row.id}
                {...describe(row)}
                onEdit={() => show(<Form row={row} />)}
              />
            ))}
          </SortableList>
        )}
      </Group>
    </Page>
  );
}
