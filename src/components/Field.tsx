import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { radius, space, themedStyles, typeScale, useColors, useScheme } from "../app/theme";
import { Label, MAX_FONT_SCALE } from "./Label";

interface FieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** For a field whose placeholder and place already say what it is, such as a search. */
  labelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** A button inside the field's end, such as paste or reveal. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, labelHidden, hint, error, trailing, onFocus, onBlur, ...input }: FieldProps) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const note = error || hint;
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Label aria-hidden strong color="quiet">
          {label}
        </Label>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={useColors().quiet}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {note ? (
        <Label role={error ? "alert" : undefined} color={error ? "danger" : "quiet"}>
          {note}
        </Label>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: space.md,
    fontSize: typeScale.row.fontSize,
    color: colors.ink,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: "top" },
}));
