import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Monitor, useScenesState, type Side } from "../../scenes";
import { useProgramDifference } from "../hooks";

interface StageMonitorProps {
  side: Side;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** The program or preview picture. OBS cannot picture studio mode's aired copy, so it says when they differ. */
export function StageMonitor({ side, testID = `${side}-picture`, style }: StageMonitorProps) {
  const { t } = useTranslation();
  const scene = useScenesState((state) => state[side]);
  const difference = useProgramDifference();
  const caveat = difference && side === "program" ? t(`sources.${difference}`) : null;
  return <Monitor source={scene} side={side} caveat={caveat} testID={testID} style={style} />;
}
