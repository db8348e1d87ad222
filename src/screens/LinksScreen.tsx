import { Page } from "../components/Page";
import { LinkList } from "../features/settings";

export function LinksScreen() {
  return (
    <Page fixed>
      <LinkList />
    </Page>
  );
}
