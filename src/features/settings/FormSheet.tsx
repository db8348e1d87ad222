import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Sheet } from "../../components/Sheet";
import { useReadOnly } from "./hooks";

interface FormSheetProps {
  title: string;
  unsaved: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ onSave, ...sheet }: FormSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      subtitle={useReadOnly() ? t("settings.staysHere") : undefined}
      footer={<Button label={t("common.save")} onPress={onSave} />}
    />
  );
}
