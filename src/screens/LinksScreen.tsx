import { LinkList } from "../features/settings";
import { ListPage } from "./parts/ListPage";

export function LinksScreen() {
  return (
    <ListPage>
      <LinkList />
    </ListPage>
  );
}
