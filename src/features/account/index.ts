export { createAccount, type Account, type AccountState } from "./account";
export { AccountGroup } from "./AccountGroup";
export { storeSignIn } from "./credentials";
export { AccountContext, useAccount, useAccountState, useSignedIn } from "./hooks";
export { LeaveGroup } from "./LeaveGroup";
export { PlanCard } from "./PlanCard";
export { accountServices, type AccountServices } from "./services";
export { SignInForm } from "./SignInForm";
