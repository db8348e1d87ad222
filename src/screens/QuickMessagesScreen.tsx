import { QuickMessageList } from "../features/settings";
import { ListPage } from "./parts/ListPage";

export function QuickMessagesScreen() {
  return (
    <ListPage>
      <QuickMessageList />
    </ListPage>
  );
}
