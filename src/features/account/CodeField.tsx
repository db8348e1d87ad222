import { CODE_LENGTH } from "@scenelamp/contract/input";
import { codeSoFar } from "@scenelamp/contract/wording";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { radius, space, themedStyles, typeScale, useScheme } from "../../app/theme";
import { Label } from "../../components/Label";

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One real input, so that paste and autofill work, laid over a box for each digit. */
export function CodeField({ code, error, onChange, onSubmit }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Label aria-hidden strong color="quiet">
        {t("account.code.label")}
      </Label>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            aria-hidden
            style={[
              styles.box,
              error !== null && styles.invalid,
              isFocused && place === code.length && styles.next,
            ]}
          >
            <Label size="display" tabular>
              {code[place]}
            </Label>
          </View>
        ))}
        <TextInput
          autoFocus
          caretHidden
          aria-label={t("account.code.label")}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={useScheme()}
          submitBehavior="submit"
          value={code}
          onChangeText={(text) => onChange(codeSoFar(text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
      {error ? (
        <Label role="alert" color="danger">
          {error}
        </Label>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  boxes: { flexDirection: "row", gap: space.sm },
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    height: 58,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  next: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    fontSize: typeScale.row.fontSize,
    color: "transparent",
    // iOS passes touches through a view that is any fainter.
    opacity: 0.02,
  },
}));
