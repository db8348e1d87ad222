import type { BadgeArt } from "@scenelamp/contract/chat";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { Icon } from "../../components/Icon";
import { InlinePicture } from "./InlinePicture";

const BADGE_SIZE = 16;

/** A server without Twitch credentials cannot get badge art, yet a streamer must know who moderates. */
const ROLES = [
  { name: "broadcaster", sets: ["broadcaster"], icon: "videocam", color: "danger" },
  { name: "moderator", sets: ["moderator", "lead_moderator"], icon: "shield-checkmark", color: "healthy" },
  { name: "vip", sets: ["vip"], icon: "diamond", color: "warning" },
  { name: "subscriber", sets: ["subscriber", "founder"], icon: "star", color: "accent" },
] as const;

function RoleIcon({ role }: { role: (typeof ROLES)[number] }) {
  const { t } = useTranslation();
  return (
    <Text role="img" aria-label={t(`chat.roles.${role.name}`)}>
      <Icon name={role.icon} color={role.color} size={BADGE_SIZE - 2} />
    </Text>
  );
}

export function Badge({ id, art }: { id: string; art: BadgeArt }) {
  const picture = art[id];
  const role = ROLES.find(({ sets }) => sets.some((set) => id.startsWith(`${set}/`)));
  if (!picture && !role) return null;
  const icon = role && <RoleIcon role={role} />;
  return (
    <>
      {picture ? (
        <InlinePicture url={picture.url} name={picture.title} size={BADGE_SIZE} fallback={icon} />
      ) : (
        icon
      )}{" "}
    </>
  );
}
