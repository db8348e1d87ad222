import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { Group } from "../../components/Group";
import { Row } from "../../components/Row";
import { useSettings, useWebsite } from "./hooks";
import { useSyncReport } from "./syncReport";

export function SyncGroup() {
  const { t } = useTranslation();
  const report = useSyncReport();
  const website = useWebsite();
  const syncing = useMutation({ mutationFn: useSettings().refresh });
  if (!report) return null;
  const { icon, color, title, detail, signIn } = report;
  return (
    <Group title={t("settings.sync.title")}>
      <Row
        icon={icon}
        iconColor={color}
        title={title}
        detail={detail}
        trailing={
          !signIn && (
            <IconButton
              icon="refresh"
              color="accent"
              label={t("settings.sync.now")}
              disabled={syncing.isPending}
              onPress={() => syncing.mutate()}
            />
          )
        }
      />
      {signIn && <Row icon="log-in" title={signIn.label} onPress={signIn.onPress} />}
      {website && (
        <Row icon="globe" title={t("account.website")} detail={website.address} onPress={website.open} />
      )}
    </Group>
  );
}
