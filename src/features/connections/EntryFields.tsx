import { useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type TextInput } from "react-native";
import { space } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { Field } from "../../components/Field";
import { MAX_FONT_SCALE } from "../../components/Label";
import type { EntryForm } from "./useEntryForm";

const PORT_DIGITS_WIDTH = 62;
const LONGEST_LINK = 2000;
/** The keychain takes 2 kB. */
const LONGEST_PASSWORD = 500;

interface EntryFieldsProps {
  form: EntryForm;
  passwordRef: RefObject<TextInput | null>;
  passwordError?: string | null;
  startsAtPassword?: boolean;
  onSubmit: () => void;
}

export function EntryFields({
  form,
  passwordRef,
  passwordError,
  startsAtPassword,
  onSubmit,
}: EntryFieldsProps) {
  const { t } = useTranslation();
  const [isRevealed, setRevealed] = useState(false);
  const { entry, problems, change, tidy } = form;
  const portWidth =
    PORT_DIGITS_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE) + 2 * space.lg;
  return (
    <>
      <View style={styles.place}>
        <View style={styles.address}>
          <Field
            label={t("connections.form.address")}
            placeholder={t("connections.form.addressExample")}
            value={entry.address}
            error={problems.address && t(`connections.problems.${problems.address}`)}
            inputMode="url"
            enterKeyHint="next"
            submitBehavior="submit"
            maxLength={LONGEST_LINK}
            onChangeText={(address) => change({ address })}
            onBlur={tidy}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        </View>
        <View style={[styles.port, { minWidth: portWidth }]}>
          <Field
            label={t("connections.form.port")}
            value={entry.port}
            error={problems.port && t("connections.problems.portRange")}
            inputMode="numeric"
            onChangeText={(port) => change({ port })}
            onSubmitEditing={onSubmit}
          />
        </View>
      </View>
      <Field
        ref={passwordRef}
        label={t("connections.form.password")}
        hint={t("connections.form.passwordHint")}
        value={entry.password}
        error={passwordError}
        secureTextEntry={!isRevealed}
        autoFocus={startsAtPassword}
        autoComplete="off"
        enterKeyHint="go"
        maxLength={LONGEST_PASSWORD}
        onChangeText={(password) => change({ password })}
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={t(isRevealed ? "connections.form.conceal" : "connections.form.reveal")}
            onPress={() => setRevealed(!isRevealed)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: "row", gap: space.md },
  address: { flex: 1 },
  port: { width: "25%" },
});
