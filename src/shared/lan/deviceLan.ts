import { getIpAddressAsync } from "expo-network";
import type { LanServices } from "./services";
import { neighboursOf } from "./subnet";

export const deviceLan: LanServices = {
  lanHosts: () => getIpAddressAsync().then(neighboursOf, () => []),
};
