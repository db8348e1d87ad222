import { useEffect, type ReactNode } from "react";
import css from "./surfaces.module.css";

export function useTitle(title: string) {
  useEffect(() => {
    document.title = `${title} · Scenelamp`;
  }, [title]);
}

interface PageProps {
  title: string;
  about: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A page of reading width, under its heading. */
export function Page({ title, about, action, children }: PageProps) {
  useTitle(title);
  return (
    <div className={css.page}>
      <header>
        <div>
          <h1>{title}</h1>
          <p className="quiet">{about}</p>
        </div>
        {action}
      </header>
      {children}
    </div>
  );
}
