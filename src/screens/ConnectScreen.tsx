import { useRoutes } from "../app/navigation/routes";
import { Page } from "../components/Page";
import { ConnectFlow } from "../features/connections";

export function ConnectScreen() {
  const routes = useRoutes();
  return (
    <Page>
      <ConnectFlow onConnected={() => routes.reset({ routes: [{ name: "Main" }] })} />
    </Page>
  );
}
