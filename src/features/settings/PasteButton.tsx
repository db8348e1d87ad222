import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";

export function PasteButton({ onPaste }: { onPaste: (text: string) => void }) {
  const { t } = useTranslation();

  async function paste() {
    const text = await Clipboard.getStringAsync().catch(() => "");
    if (text) onPaste(text.trim());
  }

  return <IconButton icon="clipboard-outline" label={t("common.paste")} onPress={paste} />;
}
