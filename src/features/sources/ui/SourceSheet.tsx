import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "../../../components/Button";
import { Group } from "../../../components/Group";
import { Notice } from "../../../components/Notice";
import { Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { useObsReady } from "../../obs";
import { useSceneNames, useScenesState } from "../../scenes";
import { useSideView, useSources } from "../hooks";
import { keyOf } from "../state";
import { usesOf, withAncestors } from "../tree";
import { Eye } from "./Eye";
import { FilterGroup } from "./FilterGroup";
import { SourcePicture } from "./SourcePicture";
import { useReairConsent } from "./useReairConsent";
import { useSheetSubject } from "./useSheetSubject";

/** One source across the whole collection: its picture, its filters and every place that uses it. */
export function SourceSheet({ source: openedAs, onClose }: { source: string; onClose: () => void }) {
  const { t } = useTranslation();
  const source = useSheetSubject(openedAs, onClose);
  const sources = useSources();
  const { containers } = useSideView("program");
  const { all: scenes } = useSceneNames();
  const program = useScenesState((state) => state.program);
  const { change, question } = useReairConsent();
  const isReady = useObsReady();
  const undoable = useStore(sources.undoable).get(source);
  const uses = usesOf(containers, source);
  const isHiddenEverywhere = uses.every(({ isShown }) => !isShown);
  const onProgram = { name: source, side: "program" } as const;

  if (uses.length === 0) {
    return (
      <Sheet title={source} onClose={onClose}>
        <Notice tone="warning" title={t("sources.unused")} detail={t("sources.unusedDetail")} />
      </Sheet>
    );
  }

  const footer =
    undoable && isHiddenEverywhere ? (
      <Button
        icon="arrow-undo"
        label={t("sources.undoHide", { count: undoable.length })}
        disabled={!isReady}
        onPress={() =>
          change({
            ...onProgram,
            isShown: true,
            addresses: undoable,
            make: () => sources.undoHideEverywhere(source),
          })
        }
      />
    ) : (
      <Button
        kind="secondary"
        icon="eye-off-outline"
        label={t("sources.hideEverywhere")}
        disabled={!isReady || isHiddenEverywhere}
        onPress={() =>
          change({
            ...onProgram,
            isShown: false,
            addresses: sources.shownUses(source),
            make: () => sources.hideEverywhere(source),
          })
        }
      />
    );

  return (
    <Sheet title={source} onClose={onClose} footer={footer}>
      <SourcePicture source={source} aspect={uses[0]?.aspect} />
      <Group title={t("sources.usedIn")}>
        {uses.map((use) => {
          const holders = withAncestors(containers, use.container);
          const outer = scenes.filter((scene) => scene !== use.container && holders.has(scene));
          const copies = uses.filter(({ container }) => container === use.container);
          const copy = copies.indexOf(use) + 1;
          const name = copies.length > 1 ? `${source} ${copy}` : source;
          const isOnProgram = program !== null && holders.has(program);
          const notes = [
            isOnProgram && t("sources.onProgram"),
            copies.length > 1 && t("sources.copy", { copy, copies: copies.length }),
            outer.length > 0 && t("sources.place", { place: outer.join(", ") }),
          ];
          return (
            <Row
              key={keyOf(use)}
              icon={scenes.includes(use.container) ? "image" : "folder"}
              iconColor={isOnProgram ? "danger" : "accent"}
              title={use.container}
              detail={notes.filter(Boolean).join(" · ")}
              trailing={
                <Eye
                  label={t("sources.showIn", { name, place: use.container })}
                  isShown={use.isShown}
                  onPress={() => change({ ...onProgram, isShown: !use.isShown, addresses: [use] })}
                />
              }
            />
          );
        })}
      </Group>
      <FilterGroup sourceName={source} />
      {question}
    </Sheet>
  );
}
