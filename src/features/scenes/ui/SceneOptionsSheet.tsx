import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Group } from "../../../components/Group";
import { Row } from "../../../components/Row";
import { Segmented } from "../../../components/Segmented";
import { Sheet } from "../../../components/Sheet";
import { useSceneNames, useScenes } from "../hooks";
import { CARD_SIZES } from "../sceneList";
import { CollectionGroup } from "./CollectionGroup";
import { HiddenScenesSheet } from "./HiddenScenesSheet";
import { TransitionGroup } from "./TransitionGroup";

export function SceneOptionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { view } = useScenes();
  const { all, listed } = useSceneNames();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Sheet title={t("scenes.options")} onClose={onClose}>
      <Group padded title={t("scenes.cardSize")} footer={t("scenes.holdHint")}>
        <Segmented
          label={t("scenes.cardSize")}
          options={CARD_SIZES.map((value) => ({ value, label: t(`scenes.size.${value}`) }))}
          value={useStore(view).cardSize}
          onChange={(cardSize) => view.setState({ cardSize })}
        />
      </Group>
      <Group>
        <Row
          icon="eye-off"
          title={t("scenes.hideScenes")}
          detail={t("scenes.listedCount", { listed: listed.length, all: all.length })}
          onPress={() => setChoosing(true)}
        />
      </Group>
      <TransitionGroup />
      <CollectionGroup onSwitch={onClose} />
      {isChoosing && <HiddenScenesSheet onClose={() => setChoosing(false)} />}
    </Sheet>
  );
}
