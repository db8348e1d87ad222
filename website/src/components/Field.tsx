import { useId, type InputHTMLAttributes, type KeyboardEvent } from "react";
import css from "./controls.module.css";

interface FieldProps extends Omit<InputHTMLAttributes<HTMLInputElement | HTMLTextAreaElement>, "onChange"> {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shows long text whole. It is still one line, so Enter submits. */
  wraps?: boolean;
  onText: (text: string) => void;
}

function submitOnEnter(event: KeyboardEvent<HTMLInputElement | HTMLTextAreaElement>) {
  if (event.key !== "Enter" || event.nativeEvent.isComposing) return;
  event.preventDefault();
  event.currentTarget.form?.requestSubmit();
}

export function Field({ label, hint, error, wraps, onText, ...rest }: FieldProps) {
  const id = useId();
  const Input = wraps ? "textarea" : "input";
  const note = error ?? hint;
  return (
    <div className={css.field}>
      <label htmlFor={id}>{label}</label>
      <Input
        id={id}
        autoComplete="off"
        aria-invalid={Boolean(error)}
        aria-describedby={note && `${id}-note`}
        onChange={(event) => onText(event.target.value)}
        onKeyDown={wraps ? submitOnEnter : undefined}
        {...rest}
      />
      {note && (
        <p
          key={error}
          id={`${id}-note`}
          role={error ? "alert" : undefined}
          className={error ? css.error : "caption"}
        >
          {note}
        </p>
      )}
    </div>
  );
}

/** For addresses, paths and names, which a keyboard must not correct. */
export const VERBATIM = { autoCapitalize: "none", autoCorrect: "off", spellCheck: false } as const;

export function ErrorText({ children }: { children: string | null | undefined }) {
  return children ? (
    <p role="alert" className={css.error}>
      {children}
    </p>
  ) : null;
}
