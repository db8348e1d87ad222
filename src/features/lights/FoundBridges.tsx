import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { TOUCH_SIZE, useColors } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { Group } from "../../components/Group";
import { LanTrouble } from "../../components/LanTrouble";
import { Row } from "../../components/Row";
import { formatAddress } from "../../shared/lan/address";
import { useSweep } from "../../shared/lan/useSweep";
import type { Sighting } from "./bridges";
import { useLights } from "./hooks";

export function FoundBridges({
  disabled,
  onChoose,
}: {
  disabled: boolean;
  onChoose: (found: Sighting) => void;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { lanHosts, search } = useLights();
  const { status, hits, again } = useSweep(lanHosts, search);
  const isEmpty = hits.length === 0;

  return (
    <>
      <LanTrouble status={status} />
      <Group title={t("lights.pairing.found")}>
        {hits.map((found) => {
          const name = found.name ?? t("lights.pairing.unnamed");
          return (
            <Row
              key={formatAddress(found)}
              icon={found.name === null ? "lock-closed" : "bulb"}
              title={name}
              detail={found.host}
              label={t("lights.pairing.choose", { name, host: found.host })}
              disabled={disabled}
              onPress={() => onChoose(found)}
            />
          );
        })}
        {status === "searching" ? (
          <Row
            icon="search"
            iconColor="quiet"
            title={t("lights.pairing.searching")}
            trailing={<ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />}
          />
        ) : (
          <Row
            icon="search"
            iconColor="quiet"
            title={t(isEmpty ? "lights.pairing.noneFound" : "lights.pairing.notListed")}
            detail={t("lights.pairing.typeIt")}
            trailing={
              <IconButton icon="refresh" color="accent" label={t("lights.pairing.again")} onPress={again} />
            }
          />
        )}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: TOUCH_SIZE } });
