import { memo, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../../app/theme";
import { Label } from "../../../components/Label";
import { PanelHeader } from "../../../components/Panel";
import { Placeholder } from "../../../components/Placeholder";
import { Segmented } from "../../../components/Segmented";
import { Tappable } from "../../../components/Tappable";
import { useScenesState, type Side } from "../../scenes";
import { PinsSheet } from "./PinsSheet";
import { SourceList } from "./SourceList";

const SIDES = [
  { value: "preview", tone: "healthy" },
  { value: "program", tone: "program" },
] as const;

const SteadyList = memo(SourceList);

/** The tally and the picture are drawn first, and the new list a frame later. */
function useListedScene(side: Side) {
  const scene = useScenesState((state) => state[side]);
  const [listed, setListed] = useState(scene);
  // Not useDeferredValue: pictures and chat keep interrupting it, and the old scene's eyes stay tappable.
  useEffect(() => {
    const frame = requestAnimationFrame(() => setListed(scene));
    return () => cancelAnimationFrame(frame);
  }, [scene]);
  return listed ?? scene;
}

interface SourcesPanelProps {
  /** Inside a scrolling page it shows the first rows only, and calls this for a scene's full list. */
  onShowAll?: (scene: string) => void;
  /** Gives the names all the room: no icons, and no button for all pins. */
  narrow?: boolean;
}

export function SourcesPanel({ onShowAll, narrow }: SourcesPanelProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Side>("preview");
  const [hasPinsOpen, setPinsOpen] = useState(false);
  const studioMode = useScenesState((state) => state.studioMode);
  const side = studioMode ? tab : "program";
  // Only the scene may lag: a list under the Preview tab must never act on the program.
  const scene = { preview: useListedScene("preview"), program: useListedScene("program") }[side];

  return (
    <>
      <PanelHeader title={t("sources.title")} detail={scene}>
        {!narrow && (
          <Tappable label={t("sources.allPins")} onPress={() => setPinsOpen(true)} style={styles.allPins}>
            <Label strong color="accent" dense>
              {t("sources.allPinsBrief")}
            </Label>
          </Tappable>
        )}
      </PanelHeader>
      {studioMode && (
        <View style={styles.tabs}>
          <Segmented
            role="tab"
            label={t("sources.title")}
            options={SIDES.map((option) => ({ ...option, label: t(`sources.${option.value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {scene === null ? (
        <Placeholder icon="layers-outline" title={t("scenes.noScene")} />
      ) : (
        <SteadyList
          scene={scene}
          side={side}
          narrow={narrow}
          onShowAll={onShowAll && (() => onShowAll(scene))}
        />
      )}
      {hasPinsOpen && <PinsSheet onClose={() => setPinsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  allPins: { justifyContent: "center", paddingHorizontal: space.sm },
  tabs: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
