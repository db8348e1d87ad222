import { useTranslation } from "react-i18next";
import { Tag } from "../../../components/Tag";
import { useOnAir } from "../../outputs";
import type { SceneMark } from "../hooks";

export const MARK_TONES = { program: "program", preview: "healthy", switching: "accent" } as const;
const MARK_ICONS = { program: "radio", preview: "eye", switching: "ellipsis-horizontal" } as const;

export function SceneTag({ mark, iconOnly }: { mark: SceneMark; iconOnly?: boolean }) {
  const { t } = useTranslation();
  const isOnAir = useOnAir() && mark === "program";
  if (iconOnly) return <Tag tone={MARK_TONES[mark]} icon={MARK_ICONS[mark]} />;
  return <Tag tone={MARK_TONES[mark]} text={t(`scenes.tag.${isOnAir ? "onAir" : mark}`)} />;
}
