import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { IconButton } from "../components/Button";
import { Deck } from "../features/deck";
import { MoreOutputsButton } from "../features/outputs";
import { PinsSheet } from "../features/sources";
import { LinkTrouble } from "./parts/LinkTrouble";
import { LivePage } from "./parts/LivePage";
import { TitleWithHealth } from "./parts/TitleWithHealth";

/** A narrower bar keeps its room for the health figures, and leaves this button to the Studio tab. */
const MORE_OUTPUTS_FROM_WIDTH = 428;

function Bar() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [hasPinsOpen, setPinsOpen] = useState(false);
  return (
    <>
      <TitleWithHealth />
      {width >= MORE_OUTPUTS_FROM_WIDTH && <MoreOutputsButton />}
      <IconButton
        icon="star"
        color="accent"
        fill="well"
        label={t("sources.allPins")}
        onPress={() => setPinsOpen(true)}
      />
      {hasPinsOpen && <PinsSheet onClose={() => setPinsOpen(false)} />}
    </>
  );
}

export function DeckScreen() {
  return (
    <LivePage bar={<Bar />}>
      <Deck />
      <LinkTrouble />
    </LivePage>
  );
}
