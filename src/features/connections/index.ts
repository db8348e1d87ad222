import type { ReactNode } from "react";
import { featureContext } from "../../shared/featureContext";
import { deviceLan } from "../../shared/lan/deviceLan";
import type { LanServices } from "../../shared/lan/services";

export type ConnectionServices = LanServices;
export const connectionServices = (): ConnectionServices => deviceLan;
export const createConnections = (_needs: object) => Promise.resolve({});
export const [ConnectionsContext] = featureContext<object>("connections");
export const ConnectionsGroup = () => null;
export const LinkBanner = () => null;
export const ConnectionTitle = (_props: { detail?: ReactNode }) => null;
export const LinkRequired = ({ children }: { children: ReactNode }) => children;
