export const account = { title: "Account", signInTitle: "Sign in" };
