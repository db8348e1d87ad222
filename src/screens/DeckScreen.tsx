import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../components/Button";
import { Deck } from "../features/deck";
import { PinsSheet } from "../features/sources";
import { LinkTrouble } from "./parts/LinkTrouble";
import { LivePage } from "./parts/LivePage";
import { TitleWithHealth } from "./parts/TitleWithHealth";

function Bar() {
  const { t } = useTranslation();
  const [hasPinsOpen, setPinsOpen] = useState(false);
  return (
    <>
      <TitleWithHealth />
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
