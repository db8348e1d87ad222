import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link, useRoute } from "wouter";
import { useSyncState } from "../account/hooks";
import { DialogHost } from "../components/Dialog";
import { Loading } from "../components/Placeholder";
import { SaveStatus, SaveTrouble } from "../editing/SaveStatus";
import { StepToast } from "../editing/StepToast";
import { UndoButtons } from "../editing/UndoButtons";
import { PAGE_ICONS } from "../icons";
import { EDITOR_PAGES, PATHS } from "../paths";
import { Brand } from "./Brand";
import css from "./EditorFrame.module.css";

function Tab({ page }: { page: (typeof EDITOR_PAGES)[number] }) {
  const { t } = useTranslation();
  const [isOpen] = useRoute(PATHS[page]);
  const Icon = PAGE_ICONS[page];
  return (
    <Link href={PATHS[page]} aria-current={isOpen ? "page" : undefined}>
      <Icon aria-hidden />
      {t(`site.tabs.${page}`)}
    </Link>
  );
}

export function EditorFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isLoaded = useSyncState((state) => state.isLoaded);
  return (
    <div className={css.frame}>
      <DialogHost>
        <header className={css.header}>
          <Brand />
          <nav className={css.tabs} aria-label={t("site.pages")}>
            {EDITOR_PAGES.map((page) => (
              <Tab key={page} page={page} />
            ))}
          </nav>
          <div className={css.tools}>
            {isLoaded && <SaveStatus />}
            <UndoButtons />
          </div>
        </header>
        <main className={css.main}>
          <StepToast />
          <SaveTrouble />
          {isLoaded ? children : <Loading />}
        </main>
      </DialogHost>
    </div>
  );
}
