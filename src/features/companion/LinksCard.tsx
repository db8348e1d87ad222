import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { useCompanion, useCompanionHint } from "./hooks";
import { LinksSheet } from "./LinksSheet";

export function LinksCard() {
  const { t } = useTranslation();
  const { shortcuts, openLink } = useCompanion();
  const saved = useStore(shortcuts, (settings) => settings.links);
  const hint = useCompanionHint();
  const [isOpen, setOpen] = useState(false);

  const links = [
    ...saved.filter(({ favourite }) => favourite),
    ...saved.filter(({ favourite }) => !favourite),
  ];
  const [first, ...others] = links;
  const heading = t("companion.links.title");
  const summary = others.length > 0 ? t("companion.links.more", { count: others.length }) : heading;

  return (
    <>
      <Card
        testID="links-card"
        icon="link"
        iconColor={hint ? "quiet" : "accent"}
        title={first?.title ?? heading}
        detail={hint ?? (first ? summary : t("common.addInSettings"))}
        label={t("companion.links.showAll")}
        onPress={() => setOpen(true)}
        trailing={
          first && (
            <IconButton
              icon="open-outline"
              color="ink"
              label={t("companion.links.open", { name: first.title })}
              disabled={hint !== null}
              onPress={() => openLink(first.url)}
            />
          )
        }
      />
      {isOpen && <LinksSheet links={links} onClose={() => setOpen(false)} />}
    </>
  );
}
