import { COMPANION_PORT } from "@scenelamp/contract/companion";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { TOUCH_SIZE, useColors } from "../../app/theme";
import { Button, IconButton } from "../../components/Button";
import { Field } from "../../components/Field";
import { Group } from "../../components/Group";
import { Label } from "../../components/Label";
import { LanTrouble } from "../../components/LanTrouble";
import { Row } from "../../components/Row";
import { formatAddress, parseAddress } from "../../shared/lan/address";
import { useSweep } from "../../shared/lan/useSweep";
import { useCompanion } from "./hooks";
import type { Pc } from "./pairedPc";

interface PcFinderProps {
  address: string;
  onTypeAddress: (text: string) => void;
  onChoose: (pc: Pc) => void;
}

function FoundPcs({ onChoose }: Pick<PcFinderProps, "onChoose">) {
  const { t } = useTranslation();
  const colors = useColors();
  const { lanHosts, search } = useCompanion();
  const { status, hits, again } = useSweep(lanHosts, search);

  if (status === "blocked" || status === "noNetwork") return <LanTrouble status={status} />;
  return (
    <Group title={t("companion.pairing.found")}>
      {hits.map((pc) => (
        <Row key={pc.host} icon="desktop" title={pc.name} detail={pc.host} onPress={() => onChoose(pc)} />
      ))}
      {status === "searching" ? (
        <Row
          icon="search"
          iconColor="quiet"
          title={t("companion.pairing.searching")}
          trailing={<ActivityIndicator aria-hidden color={colors.accent} style={{ width: TOUCH_SIZE }} />}
        />
      ) : (
        <Row
          icon="search"
          iconColor="quiet"
          title={t(hits.length > 0 ? "companion.pairing.notListed" : "companion.pairing.none")}
          detail={hits.length > 0 ? undefined : t("companion.pairing.noneDetail")}
          trailing={
            <IconButton
              icon="refresh"
              color="accent"
              label={t("companion.pairing.searchAgain")}
              onPress={again}
            />
          }
        />
      )}
    </Group>
  );
}

export function PcFinder({ address, onTypeAddress, onChoose }: PcFinderProps) {
  const { t } = useTranslation();
  const { nameOf } = useCompanion();
  const [error, setError] = useState<string | null>(null);
  const [isAsking, setAsking] = useState(false);

  async function askAddress() {
    const parsed = parseAddress(address);
    if (parsed.problem !== null) return setError(t("companion.pairing.badAddress"));
    const place = { host: parsed.host, port: parsed.port ?? COMPANION_PORT };
    setAsking(true);
    const name = await nameOf(place.host, place.port);
    setAsking(false);
    if (name) onChoose({ ...place, name });
    else setError(t("companion.pairing.nobodyThere", { address: formatAddress(place) }));
  }

  return (
    <>
      <Label color="quiet">{t("companion.pairing.intro")}</Label>
      <FoundPcs onChoose={onChoose} />
      <Field
        label={t("companion.pairing.address")}
        hint={t("companion.pairing.addressHint")}
        error={error}
        inputMode="url"
        enterKeyHint="next"
        maxLength={300}
        value={address}
        onChangeText={(text) => {
          setError(null);
          onTypeAddress(text);
        }}
        onSubmitEditing={() => void askAddress()}
      />
      <Button kind="secondary" label={t("companion.pairing.next")} busy={isAsking} onPress={askAddress} />
    </>
  );
}
