import { Group, Path, RoundedRect } from "@shopify/react-native-skia";
import { memo, useEffect } from "react";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { Drawing } from "../../components/Drawing";
import { HOLD_MS } from "./holdRule";

// The ring tells how long is left, so it also runs for those who turned animations off.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const EMPTYING = { duration: 150 };

interface HoldRingProps {
  size: number;
  color: string;
  isHeld: boolean;
}

/** A stop symbol in a ring, which fills clockwise during a hold. */
export const HoldRing = memo(function HoldRing({ size, color, isHeld }: HoldRingProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (isHeld) progress.set(0);
    progress.set(isHeld ? withTiming(1, FILLING) : withTiming(0, EMPTYING));
  }, [isHeld, progress]);

  const stroke = size / 8;
  const across = size - stroke - 1;
  const halfTurn = `a ${across / 2} ${across / 2} 0 0 1 0`;
  const ring = `M ${size / 2} ${(size - across) / 2} ${halfTurn} ${across} ${halfTurn} ${-across}`;
  const side = size / 3;
  return (
    <Drawing width={size} height={size}>
      <RoundedRect x={side} y={side} width={side} height={side} r={side / 5} color={color} />
      <Group style="stroke" strokeWidth={stroke} color={color}>
        <Path path={ring} opacity={0.35} />
        <Path path={ring} end={progress} />
      </Group>
    </Drawing>
  );
});
