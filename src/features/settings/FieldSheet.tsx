import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";
import type { z } from "zod";
import { Field } from "../../components/Field";
import { useInput } from "../../shared/useInput";
import { FormSheet } from "./FormSheet";

interface FieldSheetProps<Value> extends Pick<TextInputProps, "placeholder" | "inputMode"> {
  title: string;
  label: string;
  hint?: string;
  initial: string;
  /** One of the contract's input rules. */
  rule: z.ZodType<Value>;
  onSave: (value: Value) => void;
  onClose: () => void;
  /** Drawn under the field, from what the text means so far: undefined while the rule refuses it. */
  children?: (value: Value | undefined) => ReactNode;
}

/** Edits one synced text, and closes once it is saved. */
export function FieldSheet<Value>(props: FieldSheetProps<Value>) {
  const { title, initial, rule, onSave, onClose, children, ...field } = props;
  const input = useInput(rule, initial);

  function save() {
    const checked = input.submit();
    if (!checked.ok) return;
    if (input.isChanged) onSave(checked.value);
    onClose();
  }

  return (
    <FormSheet title={title} unsaved={input.isChanged} onSave={save} onClose={onClose}>
      <Field autoFocus enterKeyHint="done" {...field} {...input.field} onSubmitEditing={save} />
      {children?.(input.value)}
    </FormSheet>
  );
}
