import { TRIAL_DAYS } from "@scenelamp/contract/account";
import { useTranslation } from "react-i18next";
import { IoChatbubbles, IoCheckmarkCircle, IoGrid, IoSync, IoTime } from "react-icons/io5";
import { useRoute } from "wouter";
import { ButtonLink } from "../components/Button";
import { Notice } from "../components/Notice";
import { PublicFrame } from "../frame/PublicFrame";
import { Points } from "../pages/Points";
import { PhoneShot } from "../pages/Shots";
import { PATHS } from "../paths";
import css from "./account.module.css";
import { useSession } from "./hooks";
import type { Farewell } from "./session";
import { SignInForm } from "./SignInForm";

export function SignInPage({ farewell }: { farewell?: Farewell }) {
  const { t } = useTranslation();
  const session = useSession();
  const [isNew] = useRoute(PATHS.create);
  const [intent, other] = isNew ? (["create", "signIn"] as const) : (["signIn", "create"] as const);
  return (
    <PublicFrame
      title={t(`signIn.${intent}.action`)}
      action={
        <ButtonLink look="quiet" href={PATHS[other]}>
          {t(`signIn.${other}.action`)}
        </ButtonLink>
      }
    >
      <div className={css.door}>
        <div className={`stack ${css.form}`}>
          {farewell && <Notice icon={IoCheckmarkCircle} title={t(`account.${farewell}.done`)} />}
          {session.hasWaitingEdits() && (
            <Notice
              role="alert"
              icon={IoTime}
              title={t("signIn.waiting.title")}
              detail={t("signIn.waiting.detail")}
            />
          )}
          <h1>{t(`signIn.${intent}.heading`, { days: TRIAL_DAYS })}</h1>
          <SignInForm intent={intent} />
        </div>
        <div className={css.perks}>
          <h2 className="overline">{t("signIn.withAccount")}</h2>
          <Points
            icons={{ deck: IoGrid, sync: IoSync, chat: IoChatbubbles }}
            texts={t("signIn.perks", { returnObjects: true })}
          />
          <div className={css.peek}>
            <PhoneShot />
          </div>
        </div>
      </div>
    </PublicFrame>
  );
}
