import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { PanelHeader } from "../../components/Panel";
import { Placeholder } from "../../components/Placeholder";
import { useLink } from "../obs";
import { ChannelList } from "./ChannelList";
import { channelOrder } from "./channels";
import { ChannelsSheet } from "./ChannelsSheet";
import { useDesk, useHiddenChannels } from "./hooks";

export function MixerPanel() {
  const { t } = useTranslation();
  const isLoaded = useLink((link) => link.loaded);
  const names = useDesk(channelOrder);
  const hidden = useHiddenChannels();
  const [isChoosing, setChoosing] = useState(false);
  const shown = names.filter((name) => !hidden.includes(name));
  const counts = [
    shown.length > 1 && t("mixer.shownCount", { count: shown.length }),
    shown.length < names.length && t("mixer.hiddenCount", { count: names.length - shown.length }),
  ];
  const choose = { label: t("mixer.choose"), onPress: () => setChoosing(true) };

  function content() {
    if (!isLoaded) return <Placeholder title={t("mixer.loading")} />;
    if (shown.length > 0) return <ChannelList names={shown} />;
    if (names.length > 0) return <Placeholder icon="eye-off" title={t("mixer.allHidden")} action={choose} />;
    return <Placeholder icon="mic-off" title={t("mixer.empty")} detail={t("mixer.emptyDetail")} />;
  }

  return (
    <View style={styles.panel}>
      <PanelHeader title={t("mixer.title")} detail={counts.filter(Boolean).join(" · ")}>
        {shown.length > 0 && <IconButton icon="options-outline" {...choose} style={styles.choose} />}
      </PanelHeader>
      {content()}
      {isChoosing && <ChannelsSheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 }, choose: { marginRight: space.sm } });
