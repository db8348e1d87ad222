import { useTranslation } from "react-i18next";
import { Group } from "../../components/Group";
import { Sheet } from "../../components/Sheet";
import { AdviceRow } from "./AdviceRow";

const STEPS = [
  { topic: "server", icon: "toggle" },
  { topic: "firewall", icon: "shield-checkmark" },
  { topic: "network", icon: "wifi" },
  { topic: "manual", icon: "qr-code" },
] as const;

export function HelpSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("connections.help.title")} onClose={onClose}>
      <Group>
        {STEPS.map(({ topic, icon }) => (
          <AdviceRow
            key={topic}
            icon={icon}
            title={t(`connections.help.${topic}.title`)}
            detail={t(`connections.help.${topic}.detail`)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
