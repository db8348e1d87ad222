import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

// Without touchAction a browser takes the drag for a scroll. Phones ignore it.
const grip = { alignItems: "center", justifyContent: "center", touchAction: "none" } as ViewStyle;

interface DragHandleProps {
  name: string;
  /** Moves the row by one place, for those who cannot drag. */
  onStep: (step: -1 | 1) => void;
  /** Drawn in place of the usual grip. */
  children?: ReactNode;
}

/** The grip of a row in a reorderable list. */
export function DragHandle({ name, onStep, children }: DragHandleProps) {
  const { t } = useTranslation();
  return (
    <Tappable
      label={t("common.reorder", { name })}
      onPressIn={useReorderableDrag()}
      accessibilityActions={[
        { name: "up", label: t("common.moveUp") },
        { name: "down", label: t("common.moveDown") },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === "up" ? -1 : 1)}
      style={grip}
    >
      {children ?? <Icon name="reorder-two" color="quiet" />}
    </Tappable>
  );
}
