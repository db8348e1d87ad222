import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type SyntheticEvent,
} from "react";
import { useTranslation } from "react-i18next";
import { IoClose } from "react-icons/io5";
import { IconButton } from "./Button";
import css from "./Dialog.module.css";

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Centred on a wide screen, and rising from the bottom of a phone. It is open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const titleId = useId();
  const ref = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>("input, textarea")?.focus();
    return () => dialog?.close();
  }, []);

  function askToClose(event: SyntheticEvent) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={ref}
      className={css.dialog}
      aria-labelledby={titleId}
      onCancel={askToClose}
      // Browsers force a dialog shut on a repeated Escape or Back, which would hide what was typed.
      onClose={() => ref.current?.open === false && ref.current.showModal()}
    >
      <div className={css.heading}>
        <h2 id={titleId}>{title}</h2>
        <IconButton icon={IoClose} label={t("common.close")} onClick={onClose} />
      </div>
      {children}
    </dialog>
  );
}

export const DialogActions = ({ children }: { children: ReactNode }) => (
  <div className={css.actions}>{children}</div>
);

const ShowDialog = createContext<(dialog: ReactNode) => void>(() => undefined);

/** Shows a dialog, or closes it with null. */
export const useShowDialog = () => useContext(ShowDialog);

/** Holds the open dialog above the pages, so that the browser's Back button loses no typing. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [dialog, show] = useState<ReactNode>(null);
  return (
    <ShowDialog value={show}>
      {children}
      {dialog}
    </ShowDialog>
  );
}
