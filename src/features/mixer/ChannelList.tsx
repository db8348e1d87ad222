import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { radius, themedStyles } from "../../app/theme";
import { TRACK_HEIGHT } from "../../components/Slider";
import { useSize } from "../../shared/useSize";
import { ChannelRow, ROW_HEIGHT, TRACK } from "./ChannelRow";
import { Meters } from "./Meters";

/** Three layers: the tracks, the meters of the rows in view, and the rows with their faders on top. */
export function ChannelList({ names }: { names: string[] }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [{ height }, onFrameLayout] = useSize();
  const [{ width }, onContentLayout] = useSize();
  const [scrolledRows, setScrolledRows] = useState(0);
  const rowsInView = Math.ceil((height + TRACK_HEIGHT) / ROW_HEIGHT);
  const firstRow = Math.max(Math.min(scrolledRows, names.length - rowsInView), 0);

  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onLayout={onFrameLayout}
      onScroll={({ nativeEvent }) =>
        setScrolledRows(Math.ceil((nativeEvent.contentOffset.y - TRACK.top - TRACK_HEIGHT) / ROW_HEIGHT))
      }
    >
      <View onLayout={onContentLayout}>
        {names.map((name, row) => (
          <View key={name} testID={`meter-${name}`} style={[styles.track, { marginTop: row * ROW_HEIGHT }]} />
        ))}
        {isFocused && width > 0 && (
          <Meters
            names={names.slice(firstRow, firstRow + rowsInView)}
            firstRow={firstRow}
            width={width - TRACK.left - TRACK.right}
          />
        )}
        {names.map((name) => (
          <ChannelRow key={name} name={name} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    position: "absolute",
    ...TRACK,
    height: TRACK_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
}));
