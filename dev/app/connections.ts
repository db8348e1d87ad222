import { createElement } from "react";
import { Placeholder } from "../../src/components/Placeholder";
import {
  OBS_PORT,
  obsSearch,
  type ConnectionServices,
  type QrScannerProps,
} from "../../src/features/connections";
import { SAMPLE_OBS_PORT } from "../samples";
import { devOption } from "./options";

const LOOPBACK = /^127(\.\d{1,3}){3}$/;

const listOption = (name: string) => devOption(name)?.split(",").filter(Boolean);

function SampleScanner({ onCode }: QrScannerProps) {
  const code = () => devOption("qrCode") ?? `obsws://127.0.0.1:${SAMPLE_OBS_PORT}`;
  return createElement(Placeholder, {
    icon: "camera",
    title: "Sample camera",
    action: { label: "Show it a code", onPress: () => onCode(code()) },
  });
}

/** Searches this machine alone. `?lanHosts=` and `?obsPorts=` take other loopback hosts and ports, with commas. */
export const connectionStandIns = (): ConnectionServices => ({
  lanHosts: () =>
    Promise.resolve((listOption("lanHosts") ?? ["127.0.0.1"]).filter((host) => LOOPBACK.test(host))),
  obsSearch: {
    ...obsSearch,
    get ports() {
      return listOption("obsPorts")?.map(Number) ?? [OBS_PORT, SAMPLE_OBS_PORT];
    },
  },
  QrScanner: SampleScanner,
});
