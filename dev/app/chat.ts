import { serverChat } from "../../src/features/chat";

/** A browser has no app scheme to return to, so the consent page opens in a window that reports back. */
export const chatStandIns = () =>
  serverChat({
    returnUrl: `${location.origin}/consent-return.html`,
    open: (consentUrl) =>
      new Promise((resolve) => {
        if (!window.open(consentUrl, "_blank", "popup,width=480,height=640")) return resolve(null);
        const reports = new BroadcastChannel("consent");
        reports.onmessage = ({ data }) => {
          reports.close();
          resolve(String(data));
        };
      }),
  });
