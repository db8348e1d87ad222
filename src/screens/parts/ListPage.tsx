import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { ToastHost } from "../../components/ToastHost";

/** A list over its Add button, which toasts leave free. */
export function ListPage({ children }: { children: ReactNode }) {
  return (
    <>
      <Page fixed>{children}</Page>
      {useIsFocused() && <ToastHost place="aboveFooter" />}
    </>
  );
}
