import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "../../../components/Confirmation";
import { Group } from "../../../components/Group";
import { Row } from "../../../components/Row";
import { useObsReady } from "../../obs";
import { useOutputsBusy } from "../../outputs";
import { useScenes, useScenesState } from "../hooks";

export function CollectionGroup({ onSwitch }: { onSwitch: () => void }) {
  const { t } = useTranslation();
  const { openCollection } = useScenes();
  const collections = useScenesState((state) => state.collections);
  const current = useScenesState((state) => state.home?.collection);
  const isLive = useOutputsBusy();
  const isReady = useObsReady();
  const [toConfirm, setToConfirm] = useState<string | null>(null);

  function open(name: string) {
    void openCollection(name);
    onSwitch();
  }

  const choose = isLive ? setToConfirm : open;
  return (
    <>
      <Group title={t("scenes.collection")}>
        {collections.map((name) => (
          <Row
            key={name}
            icon="albums"
            title={name}
            chosen={name === current}
            disabled={!isReady}
            onPress={() => name !== current && choose(name)}
          />
        ))}
      </Group>
      {toConfirm !== null && (
        <Confirmation
          danger
          title={t("scenes.collectionWhileLive", { name: toConfirm })}
          detail={t("scenes.collectionWhileLiveDetail")}
          confirmLabel={t("scenes.switchCollection")}
          onConfirm={() => open(toConfirm)}
          onCancel={() => setToConfirm(null)}
        />
      )}
    </>
  );
}
