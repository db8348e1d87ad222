import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { useSize } from "../../shared/useSize";
import { MusicSheet } from "./MusicSheet";
import { ProgressLine } from "./TrackProgress";
import { useNowPlaying } from "./useNowPlaying";

/** Any narrower, and a second button would leave no room for the title. */
const WIDTH_FOR_TWO_BUTTONS = 270;

export function MusicCard() {
  const { t } = useTranslation();
  const { title, detail, staleness, hasPlayer, toggle, next } = useNowPlaying();
  const [{ width }, onLayout] = useSize();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Card
        testID="music-card"
        onLayout={onLayout}
        icon="musical-notes"
        iconColor={hasPlayer ? "accent" : "quiet"}
        title={title}
        detail={staleness ?? detail}
        label={`${t("companion.music.title")}: ${title}`}
        onPress={() => setOpen(true)}
        trailing={
          <>
            <IconButton color="ink" {...toggle} />
            {hasPlayer && width >= WIDTH_FOR_TWO_BUTTONS && <IconButton color="ink" {...next} />}
          </>
        }
      >
        <ProgressLine />
      </Card>
      {isOpen && <MusicSheet onClose={() => setOpen(false)} />}
    </>
  );
}
