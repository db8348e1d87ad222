import { useRoutes } from "../app/navigation/routes";
import { Page } from "../components/Page";
import { LeaveGroup, PlanCard, useAccountState } from "../features/account";
import { SyncGroup, useSettings, useSyncState } from "../features/settings";

export function AccountScreen() {
  const routes = useRoutes();
  const settings = useSettings();
  const profile = useAccountState((state) => state.profile);
  const unsent = useSyncState((state) => state.unsent);
  return (
    <Page>
      {profile && (
        <>
          <PlanCard profile={profile} />
          <SyncGroup />
          <LeaveGroup
            email={profile.email}
            unsent={unsent}
            onAboutToSignOut={() => {
              settings.withdrawUndo();
              void settings.refresh();
            }}
            onLeft={() => routes.isFocused() && routes.goBack()}
          />
        </>
      )}
    </Page>
  );
}
