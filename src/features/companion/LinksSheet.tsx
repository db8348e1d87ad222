import { urlRule } from "@scenelamp/contract/input";
import type { Settings } from "@scenelamp/contract/settings";
import { titleForLink } from "@scenelamp/contract/wording";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { Field } from "../../components/Field";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { Sheet } from "../../components/Sheet";
import { useInput } from "../../shared/useInput";
import { PasteButton } from "../settings";
import { CompanionNotice } from "./CompanionNotice";
import { useCompanion, useCompanionHint } from "./hooks";
import { NoShortcuts } from "./NoShortcuts";

export function LinksSheet({ links, onClose }: { links: Settings["links"]; onClose: () => void }) {
  const { t } = useTranslation();
  const { openLink } = useCompanion();
  const disabled = useCompanionHint() !== null;
  const address = useInput(urlRule, "");
  const [isOpening, setOpening] = useState(false);
  const [lastOpened, setLastOpened] = useState<string | null>(null);

  async function openTyped() {
    const checked = address.submit();
    if (!checked.ok || isOpening) return;
    setOpening(true);
    if (await openLink(checked.value)) setLastOpened(checked.value);
    setOpening(false);
  }

  return (
    <Sheet
      title={t("companion.links.title")}
      unsaved={address.isChanged && address.value !== lastOpened}
      onClose={onClose}
    >
      <CompanionNotice />
      <View style={styles.typed}>
        <View style={styles.field}>
          <Field
            labelHidden
            label={t("companion.links.address")}
            placeholder={t("companion.links.address")}
            inputMode="url"
            enterKeyHint="go"
            {...address.field}
            onSubmitEditing={() => void openTyped()}
            trailing={<PasteButton onPaste={address.setText} />}
          />
        </View>
        <IconButton
          icon="open-outline"
          color="onAccent"
          fill="accent"
          label={t("companion.links.openTyped")}
          disabled={disabled || isOpening}
          onPress={openTyped}
          style={styles.open}
        />
      </View>
      <Group title={t("companion.links.saved")}>
        {links.length === 0 && (
          <NoShortcuts title={t("companion.links.none")} editor="Links" onLeave={onClose} />
        )}
        {links.map(({ id, title, url, favourite }) => (
          <Row
            key={id}
            icon={favourite ? "star" : "link"}
            iconColor={favourite ? "accent" : "quiet"}
            title={title}
            detail={titleForLink(url)}
            label={t("companion.links.open", { name: title })}
            disabled={disabled}
            onPress={() => openLink(url)}
          />
        ))}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  typed: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  field: { flex: 1 },
  open: { width: 52, height: 46 },
});
