import { useState } from "react";
import { ScrollView, View } from "react-native";
import { radius, themedStyles } from "../../app/theme";
import { THUMB_WIDTH, TRACK_HEIGHT } from "../../components/Slider";
import { useSize } from "../../shared/useSize";
import { useObsReady } from "../obs";
import { ChannelRow, ROW_HEIGHT, TRACK } from "./ChannelRow";
import { Meters } from "./Meters";
import { useIsOnScreen } from "./useIsOnScreen";

/** Three layers: the tracks, the meters of the rows in view, and the rows with their faders on top. */
export function ChannelList({ names }: { names: string[] }) {
  const styles = useStyles();
  const [isOnScreen, frame] = useIsOnScreen();
  const [{ height }, onFrameLayout] = useSize();
  const [{ width }, onContentLayout] = useSize();
  const [scrolledRows, setScrolledRows] = useState(0);
  const rowsInView = Math.ceil((height + TRACK_HEIGHT) / ROW_HEIGHT);
  const firstRow = Math.max(Math.min(scrolledRows, names.length - rowsInView), 0);
  // The scale ends short of the track, so that a thumb at 0 dB cannot hide clipping.
  const meterWidth = width - TRACK.left - TRACK.right - THUMB_WIDTH - 1;

  return (
    <View ref={frame} onLayout={onFrameLayout} style={styles.frame}>
      <ScrollView
        nestedScrollEnabled
        tabIndex={useObsReady() ? undefined : 0}
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setScrolledRows(Math.ceil((nativeEvent.contentOffset.y - TRACK.top - TRACK_HEIGHT) / ROW_HEIGHT))
        }
      >
        <View onLayout={onContentLayout}>
          {names.map((name, row) => (
            <View
              key={name}
              testID={`meter-${name}`}
              style={[styles.track, { marginTop: row * ROW_HEIGHT }]}
            />
          ))}
          {isOnScreen && meterWidth > 0 && (
            <Meters
              names={names.slice(firstRow, firstRow + rowsInView)}
              firstRow={firstRow}
              width={meterWidth}
            />
          )}
          {names.map((name) => (
            <ChannelRow key={name} name={name} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1 },
  track: {
    position: "absolute",
    ...TRACK,
    height: TRACK_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
}));
