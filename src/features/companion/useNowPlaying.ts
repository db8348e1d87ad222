import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useFormats } from "../../i18n/formats";
import { useCompanion, useCompanionHint } from "./hooks";
import { PLAYING } from "./music";

/** The words and buttons that the music card and its sheet share. */
export function useNowPlaying() {
  const { t } = useTranslation();
  const { stamp } = useFormats();
  const { music, readings } = useCompanion();
  const hint = useCompanionHint();
  const isLive = useStore(readings, ({ latest }) => latest?.musicReadable ?? false);
  const live = useStore(
    readings,
    useShallow(({ latest }) => latest?.track),
  );
  const earlier = useStore(music.lastTrack, ({ last }) => (isLive ? null : last));
  const isPlaying = useStore(music.wishes, (wishes) => wishes.get(PLAYING)) ?? live?.isPlaying ?? false;

  const track = live ?? earlier?.track;
  const obstacle = isLive ? null : (hint ?? t("companion.music.unreadable"));
  const disabled = !live;

  function describe() {
    if (track)
      return { title: track.title || t("companion.music.untitled"), detail: track.artist || track.album };
    if (obstacle) return { title: t("companion.music.card"), detail: obstacle };
    return { title: t("companion.music.silent"), detail: t("companion.music.silentDetail") };
  }

  return {
    ...describe(),
    hasPlayer: !disabled,
    /** When the track shown was last heard of, and why there is nothing newer. */
    staleness: earlier && `${t("companion.music.asOf", { time: stamp(earlier.at) })} · ${obstacle}`,
    toggle: {
      icon: isPlaying ? "pause" : "play",
      label: t(isPlaying ? "companion.music.pause" : "companion.music.play"),
      disabled,
      onPress: () => music.setPlaying(!isPlaying),
    },
    previous: {
      icon: "play-skip-back",
      label: t("companion.music.previous"),
      disabled,
      onPress: () => music.skip("previous"),
    },
    next: {
      icon: "play-skip-forward",
      label: t("companion.music.next"),
      disabled,
      onPress: () => music.skip("next"),
    },
  } as const;
}
