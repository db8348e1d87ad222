export { createAccount, type Account, type AccountState } from "./account";
export { storeSignIn } from "./credentials";
export { AccountContext, useAccount, useAccountState, useSignedIn } from "./hooks";
export { accountServices, type AccountServices } from "./services";
export const AccountGroup = () => null;
