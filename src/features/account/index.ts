import { featureContext } from "../../shared/featureContext";

export type AccountServices = object;
export const accountServices = (_serverUrl: string | undefined): AccountServices => ({});
export const createAccount = (_needs: object) => Promise.resolve({});
export const [AccountContext] = featureContext<object>("account");
export const AccountGroup = () => null;
export const useSignedIn = () => false;
