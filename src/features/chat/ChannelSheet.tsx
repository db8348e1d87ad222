import { channelRule } from "@scenelamp/contract/input";
import { useTranslation } from "react-i18next";
import { FieldSheet, useSettings, useSettingsValue } from "../settings";

export function ChannelSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { edit } = useSettings();
  return (
    <FieldSheet
      title={t("chat.twitch.channel")}
      label={t("chat.twitch.channelName")}
      hint={t("chat.twitch.channelHint")}
      placeholder={t("chat.twitch.channelPlaceholder")}
      inputMode="url"
      initial={useSettingsValue((settings) => settings.twitchChannel)}
      rule={channelRule}
      onSave={(channel) => edit.setField("twitchChannel", channel)}
      onClose={onClose}
    />
  );
}
