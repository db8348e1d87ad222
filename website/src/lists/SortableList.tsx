import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Active,
  type DragEndEvent,
  type Over,
} from "@dnd-kit/core";
import { SortableContext, sortableKeyboardCoordinates, verticalListSortingStrategy } from "@dnd-kit/sortable";
import type { ListName } from "@scenelamp/contract/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "../account/hooks";

const BY_KEYBOARD = { coordinateGetter: sortableKeyboardCoordinates };

interface SortableListProps<Item> {
  list: ListName;
  rows: Item[];
  nameOf: (row: Item) => string;
  children: ReactNode;
}

export function SortableList<Item extends { id: string }>({
  list,
  rows,
  nameOf,
  children,
}: SortableListProps<Item>) {
  const { t } = useTranslation();
  const { history } = useWorkspace();
  const sensors = useSensors(useSensor(PointerSensor), useSensor(KeyboardSensor, BY_KEYBOARD));

  function whereabouts({ active, over }: { active: Active; over?: Over | null }) {
    const row = rows.find(({ id }) => id === active.id);
    const place = rows.findIndex(({ id }) => id === (over ?? active).id) + 1;
    return { name: row ? nameOf(row) : "", place, total: rows.length };
  }

  function drop(event: DragEndEvent) {
    const { name, place } = whereabouts(event);
    history.perform({ verb: "moved", name }, (edit) => edit.move(list, String(event.active.id), place - 1));
  }

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      onDragEnd={drop}
      accessibility={{
        screenReaderInstructions: { draggable: t("dragging.instructions") },
        announcements: {
          onDragStart: (event) => t("dragging.held", whereabouts(event)),
          onDragOver: (event) => t("dragging.held", whereabouts(event)),
          onDragEnd: () => t("dragging.putDown"),
          onDragCancel: () => t("dragging.putBack"),
        },
      }}
    >
      <SortableContext items={rows} strategy={verticalListSortingStrategy}>
        <ul>{children}</ul>
      </SortableContext>
    </DndContext>
  );
}
