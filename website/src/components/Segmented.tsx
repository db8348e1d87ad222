import { useId, type ReactNode } from "react";
import css from "./controls.module.css";

interface SegmentedProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  nameOf: (value: Value) => string;
  pictureOf?: (value: Value) => ReactNode;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>) {
  const { label, options, value, nameOf, pictureOf, onChange, disabled } = props;
  const group = useId();
  return (
    <fieldset className={css.segmented} disabled={disabled}>
      <legend>{label}</legend>
      <div>
        {options.map((option) => (
          <label key={option}>
            {pictureOf?.(option)}
            {nameOf(option)}
            <input type="radio" name={group} checked={option === value} onChange={() => onChange(option)} />
          </label>
        ))}
      </div>
    </fieldset>
  );
}
