import { useTranslation } from "react-i18next";
import { useRoutes } from "../../app/navigation/routes";
import { Row } from "../../components/Row";

interface NoShortcutsProps {
  title: string;
  editor: "Links" | "Sounds";
  /** Closes the sheet, which would otherwise cover the editor. */
  onLeave: () => void;
}

export function NoShortcuts({ title, editor, onLeave }: NoShortcutsProps) {
  const { t } = useTranslation();
  const routes = useRoutes();

  function openEditor() {
    onLeave();
    routes.navigate(editor);
  }

  const advice = t("common.addInSettings");
  return <Row icon="add" title={title} detail={advice} label={advice} onPress={openEditor} />;
}
