import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { radius, space, themedStyles } from "../app/theme";
import { Button } from "./Button";
import { Label } from "./Label";
import { Overlay } from "./Overlay";

interface ConfirmationProps {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
  /** For Back or a tap outside, where the cancel button is an answer of its own. */
  onDismiss?: () => void;
}

/** A question before a step that is hard to take back. It shows for as long as it is rendered. */
export function Confirmation({
  title,
  detail,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
}: ConfirmationProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <ScrollView alwaysBounceVertical={false} style={styles.card} contentContainerStyle={styles.content}>
        <Label role="heading" size="heading">
          {title}
        </Label>
        <Label color="quiet">{detail}</Label>
        <View style={styles.buttons}>
          <Button kind={danger ? "danger" : "primary"} label={confirmLabel} busy={busy} onPress={onConfirm} />
          <Button kind="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 0,
    width: "90%",
    maxWidth: 400,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.hero,
    backgroundColor: colors.panel,
  },
  content: { gap: space.sm, padding: space.xl },
  buttons: { gap: space.sm, marginTop: space.md },
}));
