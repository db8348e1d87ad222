import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { IconButton } from "./Button";

// Without this a browser takes the drag for a scroll. Phones ignore it.
const claimsTouch = { touchAction: "none" } as ViewStyle;

interface DragHandleProps {
  name: string;
  /** Moves the row by one place, for those who cannot drag. */
  onStep: (step: -1 | 1) => void;
}

/** The grip of a row in a reorderable list. */
export function DragHandle({ name, onStep }: DragHandleProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="reorder-two"
      label={t("common.reorder", { name })}
      onPressIn={useReorderableDrag()}
      accessibilityActions={[
        { name: "up", label: t("common.moveUp") },
        { name: "down", label: t("common.moveDown") },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === "up" ? -1 : 1)}
      style={claimsTouch}
    />
  );
}
