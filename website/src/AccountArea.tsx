import { createApi, createDial } from "@scenelamp/contract/client";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { IoCloudOffline } from "react-icons/io5";
import { Redirect, Route, Switch } from "wouter";
import { useStore } from "zustand";
import { AccountPage } from "./account/AccountPage";
import { SessionContext, SignedInContext } from "./account/hooks";
import { createSession } from "./account/session";
import { SIGNED_IN_KEY } from "./account/signedInAs";
import { SignInPage } from "./account/SignInPage";
import { Button } from "./components/Button";
import { Loading, Placeholder } from "./components/Placeholder";
import { DeckPage } from "./deck/DeckPage";
import { EditorFrame } from "./frame/EditorFrame";
import { PublicFrame } from "./frame/PublicFrame";
import { LinksPage } from "./lists/Links";
import { QuickMessagesPage } from "./lists/QuickMessages";
import { SoundsPage } from "./lists/Sounds";
import { PATHS } from "./paths";

// It outlives the pages, so edits are still sent while the user reads the front page.
const session = createSession({
  api: createApi(location.origin),
  dial: createDial(location.origin),
  storage: localStorage,
  newId: () => crypto.randomUUID(),
});
addEventListener("online", session.wake);
addEventListener("storage", ({ key }) => key === SIGNED_IN_KEY && session.followOtherTab());
addEventListener("beforeunload", (event) => session.unsent() > 0 && event.preventDefault());
document.addEventListener("visibilitychange", () => !document.hidden && session.wake());

// Left to itself, it would hold a sign-in or a deletion back until the browser is online.
const queries = new QueryClient({ defaultOptions: { mutations: { networkMode: "always" } } });

function Unreachable() {
  const { t } = useTranslation();
  return (
    <PublicFrame title={t("site.unreachable")}>
      <Placeholder
        as="h1"
        icon={IoCloudOffline}
        title={t("site.unreachable")}
        detail={t("failures.unreachable")}
      >
        <Button onClick={session.wake}>{t("common.retry")}</Button>
      </Placeholder>
    </PublicFrame>
  );
}

function Pages() {
  const state = useStore(session.store);
  if (state.status === "checking") return <Loading />;
  if (state.status === "unreachable") return <Unreachable />;
  if (state.status === "signedOut") return <SignInPage farewell={state.farewell} />;
  return (
    <SignedInContext key={state.profile.id} value={state}>
      <EditorFrame>
        <Switch>
          <Route path={PATHS.deck} component={DeckPage} />
          <Route path={PATHS.sounds} component={SoundsPage} />
          <Route path={PATHS.links} component={LinksPage} />
          <Route path={PATHS.quickMessages} component={QuickMessagesPage} />
          <Route path={PATHS.account} component={AccountPage} />
          <Redirect to={PATHS.deck} replace />
        </Switch>
      </EditorFrame>
    </SignedInContext>
  );
}

export default function AccountArea() {
  return (
    <QueryClientProvider client={queries}>
      <SessionContext value={session}>
        <Pages />
      </SessionContext>
    </QueryClientProvider>
  );
}
