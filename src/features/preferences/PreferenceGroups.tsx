import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Group } from "../../components/Group";
import { Segmented } from "../../components/Segmented";
import { preferencesSchema, usePreferences, type Preferences } from "./store";

function PreferenceGroup({ name, footer }: { name: keyof Preferences; footer?: string }) {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const title = t(`preferences.${name}`);
  return (
    <Group padded title={title} footer={footer}>
      <Segmented
        label={title}
        options={preferencesSchema.shape[name].options.map((value) => ({
          value,
          label: t(`preferences.${value}`),
        }))}
        value={useStore(preferences)[name]}
        onChange={(value) => preferences.setState({ [name]: value })}
      />
    </Group>
  );
}

export function PreferenceGroups() {
  const { t } = useTranslation();
  return (
    <>
      <PreferenceGroup name="appearance" />
      <PreferenceGroup name="language" footer={t("preferences.machineTranslated")} />
    </>
  );
}
