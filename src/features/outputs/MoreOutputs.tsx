import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "../../components/Button";
import { Group } from "../../components/Group";
import type { IconName } from "../../components/Icon";
import { Row } from "../../components/Row";
import { Sheet } from "../../components/Sheet";
import { Toggle } from "../../components/Toggle";
import { useObsReady } from "../obs";
import { useOutputs, usePhase } from "./hooks";
import { canStop, isBusy, isChanging } from "./output";

function PauseRow() {
  const { t } = useTranslation();
  const { setPaused } = useOutputs();
  const isReady = useObsReady();
  const phase = usePhase("record");
  return (
    <Row
      icon="pause"
      title={t("outputs.pause.title")}
      detail={t(canStop(phase) ? "outputs.pause.purpose" : "outputs.pause.off")}
      trailing={
        <Toggle
          label={t("outputs.pause.title")}
          isOn={phase === "paused"}
          disabled={!isReady || !canStop(phase)}
          onChange={setPaused}
        />
      }
    />
  );
}

function SwitchRow({ kind, icon }: { kind: "replay" | "camera"; icon: IconName }) {
  const { t } = useTranslation();
  const { start, stop } = useOutputs();
  const isReady = useObsReady();
  const phase = usePhase(kind);
  const title = t(`outputs.${kind}.title`);
  if (phase === "absent") {
    return <Row icon={icon} iconColor="quiet" title={title} detail={t(`outputs.${kind}.absent`)} />;
  }
  return (
    <Row
      icon={icon}
      title={title}
      detail={t(`outputs.${kind}.purpose`)}
      trailing={
        <Toggle
          label={title}
          isOn={canStop(phase) || phase === "starting"}
          disabled={!isReady || isChanging(phase)}
          onChange={(isOn) => (isOn ? start(kind) : stop(kind))}
        />
      }
    />
  );
}

/** Opens a sheet with record pause, the replay buffer and the virtual camera. Lit while either of those runs. */
export function MoreOutputsButton() {
  const { t } = useTranslation();
  const { saveReplay, recheck } = useOutputs();
  const isReady = useObsReady();
  const replay = usePhase("replay");
  const isPaused = usePhase("record") === "paused";
  const isLit = [replay, usePhase("camera")].some(isBusy);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={isLit ? "ellipsis-horizontal-circle" : "ellipsis-horizontal"}
        color={isLit ? "accent" : "ink"}
        fill="well"
        label={t("outputs.more")}
        onPress={() => {
          recheck();
          setOpen(true);
        }}
      />
      {isOpen && (
        <Sheet
          title={t("outputs.more")}
          subtitle={isReady ? undefined : t("outputs.unlinked")}
          onClose={() => setOpen(false)}
        >
          <Group>
            <PauseRow />
            <SwitchRow kind="camera" icon="videocam" />
            <SwitchRow kind="replay" icon="play-back" />
          </Group>
          {replay !== "absent" && (
            <Button
              icon="download-outline"
              label={t("outputs.replay.save")}
              disabled={!isReady || replay !== "running" || isPaused}
              onPress={saveReplay}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
