import { Page } from "../components/Page";
import { SoundBrowserButton } from "../features/companion";
import { SoundList } from "../features/settings";

export function SoundsScreen() {
  return (
    <Page fixed>
      <SoundList renderBrowser={(onPick) => <SoundBrowserButton onPick={onPick} />} />
    </Page>
  );
}
