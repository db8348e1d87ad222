import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";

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

  return (
    <Button
      kind="plain"
      label={seconds > 0 ? t("account.code.resendIn", { seconds }) : t("account.code.resend")}
      disabled={seconds > 0}
      busy={busy}
      onPress={onPress}
    />
  );
}
