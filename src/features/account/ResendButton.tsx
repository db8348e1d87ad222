import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { space } from "../../app/theme";
import { Button } from "../../components/Button";
import { Label } from "../../components/Label";

const PAUSE_SECONDS = 30;

/** Starts with a pause, in which the mail that was just sent can arrive. */
export function ResendButton({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(PAUSE_SECONDS);

  useEffect(() => {
    // Goes by the clock, because timers stand still while the user is in their mail app.
    const end = Date.now() + PAUSE_SECONDS * 1000;
    const timer = setInterval(() => setSeconds(Math.max(0, Math.round((end - Date.now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, []);

  if (seconds === 0)
    return <Button kind="plain" label={t("account.code.resend")} busy={busy} onPress={onPress} />;
  return (
    <Label
      size="row"
      color="quiet"
      centered
      tabular
      style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}
    >
      {t("account.code.resendIn", { seconds })}
    </Label>
  );
}
