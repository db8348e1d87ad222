import { lazy, Suspense, useEffect } from "react";
import { Route, Switch, useLocation } from "wouter";
import { Loading } from "./components/Placeholder";
import { CrashGuard } from "./frame/CrashGuard";
import { FrontPage } from "./pages/FrontPage";
import { NotFoundPage } from "./pages/NotFoundPage";
import { PrivacyPage } from "./pages/PrivacyPage";
import { EDITOR_PAGES, PATHS } from "./paths";

// Someone who only reads the front page loads neither the editors nor the API client.
const AccountArea = lazy(() => import("./AccountArea"));
const accountPaths = [PATHS.signIn, PATHS.create, ...EDITOR_PAGES.map((page) => PATHS[page])];
const ACCOUNT_AREA = new RegExp(`^(?:${accountPaths.join("|")})/?$`, "i");

export function Site() {
  const [location] = useLocation();
  useEffect(() => {
    if (!window.location.hash) scrollTo({ top: 0, behavior: "instant" });
  }, [location]);

  return (
    <CrashGuard>
      <Suspense fallback={<Loading />}>
        <Switch>
          <Route path={PATHS.front} component={FrontPage} />
          <Route path={PATHS.privacy} component={PrivacyPage} />
          <Route path={ACCOUNT_AREA}>
            <AccountArea />
          </Route>
          <Route component={NotFoundPage} />
        </Switch>
      </Suspense>
    </CrashGuard>
  );
}
