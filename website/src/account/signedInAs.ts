/** Holds the id of the account that the cookie belongs to, since scripts cannot read the cookie. */
export const SIGNED_IN_KEY = "scenelamp.signedInAs.1";

export function looksSignedIn() {
  try {
    return localStorage.getItem(SIGNED_IN_KEY) !== null;
  } catch {
    // A browser that blocks site data can still read the public pages.
    return false;
  }
}
