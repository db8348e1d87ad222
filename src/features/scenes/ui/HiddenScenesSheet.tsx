import { useQuery } from "@tanstack/react-query";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Group } from "../../../components/Group";
import { Notice } from "../../../components/Notice";
import { Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { Toggle } from "../../../components/Toggle";
import { useObsReady } from "../../obs";
import { useSceneNames, useScenes } from "../hooks";

const SceneRow = memo(function SceneRow({
  name,
  isHidden,
  isHelper,
}: {
  name: string;
  isHidden: boolean;
  isHelper: boolean;
}) {
  const { t } = useTranslation();
  const { setHidden } = useScenes();
  return (
    <Row
      compact
      icon={isHidden ? "eye-off-outline" : "image"}
      iconColor={isHidden ? "quiet" : "accent"}
      title={name}
      detail={isHelper ? t("scenes.notInMultiview") : undefined}
      trailing={
        <Toggle
          label={t("scenes.list", { name })}
          isOn={!isHidden}
          onChange={(isOn) => setHidden([name], !isOn)}
        />
      }
    />
  );
});

export function HiddenScenesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { setHidden, findHelpers } = useScenes();
  const { all, hidden } = useSceneNames();
  const { data: helpers = [] } = useQuery({
    queryKey: ["helper-scenes", all],
    queryFn: () => findHelpers(all),
    enabled: useObsReady(),
    gcTime: 0,
  });
  const suggested = helpers.filter((name) => !hidden.has(name));
  return (
    <Sheet
      title={t("scenes.hideScenes")}
      subtitle={t("scenes.hideScenesDetail")}
      onClose={onClose}
      footer={
        suggested.length > 0 && (
          <Notice
            icon="sparkles"
            title={t("scenes.helpers", { count: suggested.length })}
            action={{
              label: t("scenes.hideHelpers", { count: suggested.length }),
              onPress: () => setHidden(suggested, true),
            }}
          />
        )
      }
    >
      <Group>
        {all.map((name) => (
          <SceneRow key={name} name={name} isHidden={hidden.has(name)} isHelper={helpers.includes(name)} />
        ))}
      </Group>
    </Sheet>
  );
}
