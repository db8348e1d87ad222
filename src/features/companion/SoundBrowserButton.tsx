import type { SoundEntry } from "@scenelamp/contract/companion";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { space } from "../../app/theme";
import { Button } from "../../components/Button";
import { Label } from "../../components/Label";
import { useCompanionHint } from "./hooks";
import { SoundBrowser } from "./SoundBrowser";

export function SoundBrowserButton({ onPick }: { onPick: (sound: SoundEntry) => void }) {
  const { t } = useTranslation();
  const hint = useCompanionHint();
  const [isOpen, setOpen] = useState(false);

  function pick(sound: SoundEntry) {
    setOpen(false);
    onPick(sound);
  }

  return (
    <View style={{ gap: space.xs }}>
      <Button
        kind="secondary"
        icon="folder-open-outline"
        label={t("companion.browser.open")}
        disabled={hint !== null}
        onPress={() => setOpen(true)}
      />
      {hint !== null && (
        <Label size="caption" color="quiet" centered>
          {hint}
        </Label>
      )}
      {isOpen && <SoundBrowser onPick={pick} onClose={() => setOpen(false)} />}
    </View>
  );
}
