import { useTranslation } from "react-i18next";
import { Tag } from "../../../components/Tag";
import { useOnAir } from "../../outputs";
import type { SceneMark } from "../hooks";

export const MARK_TONES = { program: "program", preview: "healthy", switching: "accent" } as const;

export function SceneTag({ mark }: { mark: SceneMark }) {
  const { t } = useTranslation();
  const isOnAir = useOnAir() && mark === "program";
  return <Tag tone={MARK_TONES[mark]} text={t(`scenes.tag.${isOnAir ? "onAir" : mark}`)} />;
}
