import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "../../components/Confirmation";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { REMEDIES } from "./BridgeTrouble";
import { useFreshLights, useLights, useLightsState } from "./hooks";
import { LightsSheet } from "./LightsSheet";
import { PairingSheet } from "./PairingSheet";

export function LightsGroup() {
  const { t } = useTranslation();
  const { unpair } = useLights();
  const bridge = useLightsState((state) => state.bridge);
  const problem = useLightsState((state) => state.problem);
  const count = useLightsState(({ lighting }) => lighting.lamps.length);
  const [shown, show] = useState<"lights" | "pairing" | "unpairing" | null>(null);
  const close = () => show(null);
  const remedy = problem && REMEDIES[problem];
  useFreshLights();

  return (
    <>
      <Group title={t("lights.title")}>
        {bridge ? (
          <Row
            icon={problem ? "warning" : "bulb"}
            iconColor={problem ? "warning" : "accent"}
            title={bridge.name}
            detail={
              problem
                ? t("lights.settings.troubled", {
                    host: bridge.host,
                    problem: t(`lights.problems.${problem}.title`),
                  })
                : t("lights.settings.paired", { host: bridge.host, count })
            }
            onPress={() => show("lights")}
          />
        ) : (
          <Row
            icon="bulb"
            title={t("lights.settings.pair")}
            detail={t("lights.settings.pairDetail")}
            onPress={() => show("pairing")}
          />
        )}
        {remedy && (
          <Row icon="refresh" title={t(`lights.settings.${remedy}`)} onPress={() => show("pairing")} />
        )}
        {bridge && (
          <Row danger icon="unlink" title={t("lights.settings.unpair")} onPress={() => show("unpairing")} />
        )}
      </Group>
      {shown === "lights" && <LightsSheet onClose={close} />}
      {shown === "pairing" && <PairingSheet onClose={close} />}
      {shown === "unpairing" && (
        <Confirmation
          danger
          title={t("lights.settings.unpairTitle", { name: bridge?.name })}
          detail={t("lights.settings.unpairDetail")}
          confirmLabel={t("lights.settings.unpairConfirm")}
          onConfirm={() => {
            close();
            void unpair();
          }}
          onCancel={close}
        />
      )}
    </>
  );
}
