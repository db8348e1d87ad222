import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import css from "./surfaces.module.css";

export const IconWell = ({ icon: Icon }: { icon: IconType }) => (
  <span className={css.iconWell}>
    <Icon aria-hidden />
  </span>
);

interface RowProps {
  icon: IconType;
  title: string;
  detail?: string;
  /** For screen readers, where the title does not say what a press does. */
  label?: string;
  danger?: boolean;
  disabled?: boolean;
  onClick: () => void;
  children?: ReactNode;
}

export function Row({ icon, title, detail, label, danger, children, ...button }: RowProps) {
  return (
    <button type="button" className={css.row} aria-label={label} data-danger={danger} {...button}>
      <IconWell icon={icon} />
      <span className={css.words}>
        <span className={css.title}>{title}</span>
        {detail && <span className="caption oneLine">{detail}</span>}
      </span>
      {children}
    </button>
  );
}

export function Group({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <section className={css.group}>
      {title && <h2 className="overline">{title}</h2>}
      <div>{children}</div>
    </section>
  );
}
