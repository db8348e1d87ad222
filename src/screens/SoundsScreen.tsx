import { SoundBrowserButton } from "../features/companion";
import { SoundList } from "../features/settings";
import { ListPage } from "./parts/ListPage";

export function SoundsScreen() {
  return (
    <ListPage>
      <SoundList renderBrowser={(onPick) => <SoundBrowserButton onPick={onPick} />} />
    </ListPage>
  );
}
