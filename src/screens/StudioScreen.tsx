import { Page } from "../components/Page";
import { Panel } from "../components/Panel";
import { ConnectionTitle, LinkBanner, LinkRequired } from "../features/connections";
import { HealthLine } from "../features/health";
import { MixerPanel } from "../features/mixer";
import { OutputButtons } from "../features/outputs";
import { CardRow } from "./parts/CardRow";

export function StudioScreen() {
  return (
    <Page edges={["top", "left", "right"]}>
      <LinkRequired>
        <ConnectionTitle detail={<HealthLine />} />
        <LinkBanner />
        <OutputButtons compact />
        <Panel style={{ flexGrow: 0, flexBasis: 260 }}>
          <MixerPanel />
        </Panel>
        <CardRow wraps />
      </LinkRequired>
    </Page>
  );
}
