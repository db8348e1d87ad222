import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../../app/theme";
import { Panel } from "../../../components/Panel";
import { Sheet } from "../../../components/Sheet";
import { SourceList } from "./SourceList";

/** The pins of every scene. What is on program changes for viewers at once, also in studio mode. */
export function PinsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet roomy="tall" title={t("sources.allPins")} subtitle={t("sources.allPinsDetail")} onClose={onClose}>
      <Panel style={styles.list}>
        <SourceList side="program" />
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { margin: space.md, paddingTop: 10 } });
