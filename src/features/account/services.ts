import { createApi, createDial, isSafeServer, type Api, type Dial } from "@scenelamp/contract/client";

export interface Backend {
  websiteUrl: string | null;
  api: Api;
  dial: Dial;
}

export interface AccountServices {
  /** Null in a build without a server, which controls OBS and has no accounts. */
  backend: Backend | null;
}

export function accountServices(serverUrl: string | undefined): AccountServices {
  if (!serverUrl || !isSafeServer(serverUrl)) return { backend: null };
  const url = new URL(serverUrl).href.replace(/\/$/, "");
  return { backend: { websiteUrl: url, api: createApi(url), dial: createDial(url) } };
}
