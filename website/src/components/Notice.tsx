import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import css from "./surfaces.module.css";

interface NoticeProps {
  role?: "alert" | "status";
  icon: IconType;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function Notice({ role = "status", icon: Icon, title, detail, children }: NoticeProps) {
  return (
    <div className={css.notice} data-role={role}>
      <Icon aria-hidden />
      <div role={role}>
        <strong>{title}</strong>
        {detail && <p className="caption">{detail}</p>}
      </div>
      {children}
    </div>
  );
}
