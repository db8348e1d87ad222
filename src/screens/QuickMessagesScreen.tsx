import { Page } from "../components/Page";
import { QuickMessageList } from "../features/settings";

export function QuickMessagesScreen() {
  return (
    <Page fixed>
      <QuickMessageList />
    </Page>
  );
}
