import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, space, themedStyles } from "../app/theme";
import { useFormFactor } from "../shared/formFactor";
import { useKeyboardOpen } from "../shared/useKeyboardOpen";
import { IconButton } from "./Button";
import { Confirmation } from "./Confirmation";
import { CrashGuard } from "./CrashGuard";
import { Label } from "./Label";
import { Overlay } from "./Overlay";

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** With unsaved typing in it, the sheet asks before it closes. */
  unsaved?: boolean;
  /** For content that scrolls by itself: wide on a tablet, only "tall", or "fitted" to the content's height. */
  roomy?: boolean | "tall" | "fitted";
  /** Stays in reach under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A form sheet: centred on a tablet, rising from the bottom on a phone, shown for as long as it is
 * rendered. iOS presents a second sheet or confirmation only if it is rendered inside the first.
 */
export function Sheet({ title, subtitle, onClose, unsaved, roomy, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isLandscape } = useFormFactor();
  const { bottom } = useSafeAreaInsets();
  const isTyping = useKeyboardOpen();
  // Over the keyboard, a phone on its side has room for the field alone.
  const isCramped = isTyping && isLandscape && !isTablet;
  const [isAsking, setAsking] = useState(false);
  const close = () => (unsaved ? setAsking(true) : onClose());

  return (
    <Overlay label={title} atBottom={!isTablet} onDismiss={close}>
      <View
        style={[
          styles.sheet,
          roomy && roomy !== "fitted" && styles.tall,
          roomy === true && isLandscape && styles.wide,
          !isTablet && [styles.docked, { paddingBottom: isTyping ? 0 : bottom }],
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Label role="heading" size="title" numberOfLines={2}>
              {title}
            </Label>
            {subtitle ? (
              <Label size="caption" color="quiet" numberOfLines={2}>
                {subtitle}
              </Label>
            ) : null}
          </View>
          <IconButton icon="close" label={t("common.close")} onPress={close} />
        </View>
        <CrashGuard>
          {roomy ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </CrashGuard>
        {footer && !isCramped ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {isAsking && (
        <Confirmation
          danger
          title={t("common.discardTitle")}
          detail={t("common.discardDetail")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("common.keepEditing")}
          onConfirm={onClose}
          onCancel={() => setAsking(false)}
        />
      )}
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.hero,
    backgroundColor: colors.page,
  },
  tall: { flexBasis: 700 },
  wide: { flexBasis: 496, maxWidth: 1000 },
  docked: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: 6,
    paddingLeft: space.lg,
    backgroundColor: colors.panel,
  },
  titles: { flex: 1, paddingVertical: 3 },
  content: { gap: space.lg, padding: space.lg },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
