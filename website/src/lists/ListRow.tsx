import { useSortable } from "@dnd-kit/sortable";
import { CSS } from "@dnd-kit/utilities";
import { shorten } from "@scenelamp/contract/wording";
import { useTranslation } from "react-i18next";
import { IoReorderTwo, IoStar, IoTrashOutline } from "react-icons/io5";
import type { ReactNode } from "react";
import { useReadOnly, useSyncState, useWorkspace } from "../account/hooks";
import { IconButton } from "../components/Button";
import { Row } from "../components/Row";
import { PAGE_ICONS } from "../icons";
import type { EditedList } from "./ListPage";
import css from "./lists.module.css";

export interface RowWords {
  name: string;
  detail?: string;
  isFavourite?: boolean;
}

/** Apart from the row's content, which then need not be drawn again while a drag moves it. */
function Sortable({ id, label, children }: { id: string; label: string; children: ReactNode }) {
  const disabled = useReadOnly();
  const { attributes, listeners, setNodeRef, setActivatorNodeRef, transform, transition, isDragging } =
    useSortable({ id, disabled });
  return (
    <li
      ref={setNodeRef}
      data-testid="list-row"
      className={css.row}
      data-held={isDragging}
      style={{ transform: CSS.Translate.toString(transform && { ...transform, x: 0 }), transition }}
    >
      <IconButton
        {...listeners}
        data-handle
        ref={setActivatorNodeRef}
        icon={IoReorderTwo}
        label={label}
        aria-pressed={isDragging}
        aria-describedby={attributes["aria-describedby"]}
        disabled={disabled}
      />
      {children}
    </li>
  );
}

type ListRowProps = RowWords & { list: EditedList; id: string; onEdit: () => void };

export function ListRow({ list, id, name, detail, isFavourite, onEdit }: ListRowProps) {
  const { t } = useTranslation();
  const { history } = useWorkspace();
  const isReadOnly = useReadOnly();
  const refusal = useSyncState((state) => state.refused.get(id));
  const named = { name: shorten(name) };
  const remove = () => history.perform({ verb: "deleted", name }, (edit) => edit.remove(list, id).confirm());
  return (
    <Sortable id={id} label={t("lists.reorder", named)}>
      <Row
        icon={PAGE_ICONS[list]}
        title={name}
        detail={refusal ? t(`saving.reasons.${refusal}`) : detail}
        label={t("lists.edit", named)}
        disabled={isReadOnly}
        onClick={onEdit}
      >
        {isFavourite && <IoStar className={css.star} title={t("lists.links.favourite")} />}
      </Row>
      <IconButton
        icon={IoTrashOutline}
        label={t("lists.delete", named)}
        disabled={isReadOnly}
        onClick={remove}
      />
    </Sortable>
  );
}
