import { useId } from "react";
import css from "./controls.module.css";

interface SwitchProps {
  label: string;
  detail: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Switch({ label, detail, checked, onChange }: SwitchProps) {
  const id = useId();
  return (
    <div className={css.switch}>
      <div>
        <label htmlFor={id}>{label}</label>
        <p className="caption">{detail}</p>
      </div>
      <input id={id} type="checkbox" role="switch" checked={checked} onChange={() => onChange(!checked)} />
    </div>
  );
}
