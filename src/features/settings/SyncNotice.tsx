import { Notice } from "../../components/Notice";
import { useSyncReport } from "./syncReport";

/** Shows only while changes cannot reach the account. */
export function SyncNotice() {
  const report = useSyncReport();
  if (!report?.isTrouble) return null;
  const { icon, title, detail, signIn } = report;
  return <Notice tone="warning" icon={icon} title={title} detail={detail} action={signIn} />;
}
