import { sceneOfTile } from "@scenelamp/contract/deck";
import type { Tile } from "@scenelamp/contract/settings";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useChat } from "../chat";
import { useCompanion } from "../companion";
import { describeLight, useLights, useLightsState, useLightTarget } from "../lights";
import { useScenesState } from "../scenes";
import { useSettingsValue } from "../settings";
import { ActionTile } from "./ActionTile";
import { SceneTile } from "./SceneTile";
import { TileFace, type TileBox } from "./TileFace";

interface KindProps extends Pick<Tile, "refId" | "formerNames"> {
  box: TileBox;
  isInView: boolean;
  onOpenScene: (name: string) => void;
}

function usePcObstacle() {
  const { t } = useTranslation();
  return useStore(useCompanion().store, ({ status }) => status === "ready") ? null : t("deck.noPc");
}

function MissingTile({ name, box }: { name: string; box: TileBox }) {
  const { t } = useTranslation();
  return <TileFace disabled box={box} icon="help" title={t("deck.missing")} caption={name} />;
}

function SceneOrMissing({ box, isInView, onOpenScene, ...tile }: KindProps) {
  const scene = useScenesState(({ scenes }) => sceneOfTile(tile, scenes));
  return scene ? (
    <SceneTile name={scene.name} box={box} isInView={isInView} onOpen={onOpenScene} />
  ) : (
    <MissingTile name={tile.refId} box={box} />
  );
}

function SoundTile({ refId, box }: KindProps) {
  const { t } = useTranslation();
  const { playSound } = useCompanion();
  const obstacle = usePcObstacle();
  const sound = useSettingsValue(({ sounds }) => sounds.find(({ id }) => id === refId));
  return (
    sound && (
      <ActionTile
        box={box}
        icon="volume-high"
        title={sound.title}
        obstacle={obstacle}
        doneText={t("deck.played")}
        run={() => playSound(sound)}
      />
    )
  );
}

function LinkTile({ refId, box }: KindProps) {
  const { t } = useTranslation();
  const { openLinkQuietly } = useCompanion();
  const obstacle = usePcObstacle();
  const link = useSettingsValue(({ links }) => links.find(({ id }) => id === refId));
  return (
    link && (
      <ActionTile
        box={box}
        icon="link"
        title={link.title}
        obstacle={obstacle}
        doneText={t("deck.opened")}
        run={() => openLinkQuietly(link.url)}
      />
    )
  );
}

function MessageTile({ refId, box }: KindProps) {
  const { t } = useTranslation();
  const { post } = useChat();
  const text = useSettingsValue(({ quickMessages }) => quickMessages.find(({ id }) => id === refId)?.text);
  return text ? (
    <ActionTile box={box} icon="chatbubble" title={text} doneText={t("deck.sent")} run={() => post(text)} />
  ) : null;
}

function LightTile({ refId, box }: KindProps) {
  const { t } = useTranslation();
  const { setOn } = useLights();
  const light = useLightTarget(refId);
  const isOffline = useLightsState(({ problem }) => problem !== null);
  if (!light) return <MissingTile name={t("deck.light")} box={box} />;
  const isLit = light.on && light.reachable && !isOffline;
  return (
    <TileFace
      role="switch"
      aria-checked={isLit}
      box={box}
      icon={isLit ? "bulb" : "bulb-outline"}
      tone={isLit ? "accent" : undefined}
      title={light.name}
      caption={isOffline ? t("deck.noBridge") : describeLight(t, light)}
      disabled={!light.reachable}
      onPress={() => setOn(light.id, !light.on)}
    />
  );
}

const KINDS = {
  scene: SceneOrMissing,
  sound: SoundTile,
  link: LinkTile,
  quickMessage: MessageTile,
  light: LightTile,
};

export const DeckTile = memo(function DeckTile({ kind, ...props }: KindProps & Pick<Tile, "kind">) {
  const Kind = KINDS[kind];
  return <Kind {...props} />;
});
