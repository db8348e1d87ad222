import { APP_RETURN_URL } from "@scenelamp/contract/chat";
import { openAuthSessionAsync } from "expo-web-browser";
import { serverChat } from "./backend";

export const chatServices = () =>
  serverChat({
    returnUrl: APP_RETURN_URL,
    async open(consentUrl) {
      const result = await openAuthSessionAsync(consentUrl, APP_RETURN_URL);
      return result.type === "success" ? result.url : null;
    },
  });
