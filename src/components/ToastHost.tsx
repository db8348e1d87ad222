import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { radius, space, themedStyles } from "../app/theme";
import { useCore } from "../shared/core";
import type { ShownToast } from "../shared/toasts";
import { useKeyboardOpen } from "../shared/useKeyboardOpen";
import { Button, IconButton } from "./Button";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { useIsTopLayer } from "./layers";
import { NOTICE_TONES } from "./Notice";

function ToastView({ toast }: { toast: ShownToast }) {
  const { t } = useTranslation();
  const { toasts } = useCore();
  const styles = useStyles();
  const text = toast.text(t);
  const { icon, color } = NOTICE_TONES[toast.tone];
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View testID="toast" role={toast.tone === "error" ? "alert" : "status"} style={styles.toast}>
      <Icon name={icon} color={color} />
      <View style={styles.message}>
        <Label style={styles.text}>{text}</Label>
        {toast.action && (
          <Button
            kind="plain"
            label={toast.action.label(t)}
            onPress={() => toasts.runAction(toast.id)}
            style={styles.action}
          />
        )}
      </View>
      <IconButton icon="close" label={t("common.dismiss")} onPress={() => toasts.dismiss(toast.id)} />
    </View>
  );
}

const FOOTER_HEIGHT = 68;

/** A modal covers everything under it, so each layer has a host and only the top one draws. */
export function ToastHost({ place = "bottom" }: { place?: "top" | "aboveFooter" | "bottom" }) {
  const shown = useStore(useCore().toasts.store, (state) => state.shown);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // The keyboard would cover any other place.
  const freePlace = useKeyboardOpen() ? "top" : place;
  if (!useIsTopLayer()) return null;
  const places = {
    top: { top: top + space.xs },
    aboveFooter: { bottom: bottom + FOOTER_HEIGHT },
    bottom: { bottom: bottom + space.xs },
  };
  return (
    <View style={[styles.host, places[freePlace]]}>
      {shown.map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: "absolute",
    left: space.md,
    right: space.md,
    alignItems: "center",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: 480,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.panel,
    backgroundColor: colors.well,
    boxShadow: `0 6px 24px -6px ${colors.scrim}`,
  },
  // An action too wide to leave the text its room goes under it.
  message: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  text: { flexGrow: 1, flexBasis: 130, minWidth: 0, paddingLeft: 10, paddingVertical: 14 },
  action: { paddingHorizontal: space.sm },
}));
