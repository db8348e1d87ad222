import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../../app/theme";
import { Panel } from "../../../components/Panel";
import { Sheet } from "../../../components/Sheet";
import { useSources } from "../hooks";
import { SourceList } from "./SourceList";

const ROW_HEIGHT = 48;
const LEAST_ROWS = 3;

/** The pins of every scene. What is on program changes for viewers at once, also in studio mode. */
export function PinsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { pins } = useSources();
  // Counted once, so that unpinning moves no row under the finger.
  const [count] = useState(() => pins.store.getState().length);
  const flexBasis = count > 0 ? Math.max(count, LEAST_ROWS) * ROW_HEIGHT + space.xl : "auto";
  return (
    <Sheet
      roomy="fitted"
      title={t("sources.allPins")}
      subtitle={count > 1 ? t("sources.allPinsDetail") : undefined}
      onClose={onClose}
    >
      <Panel inline style={[styles.list, { flexBasis }]}>
        <SourceList side="program" />
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1, margin: space.md, paddingTop: 10 } });
