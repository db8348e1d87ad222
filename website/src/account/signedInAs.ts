/** Holds the id of the account that the cookie belongs to, since scripts cannot read the cookie. */
export const SIGNED_IN_KEY = "scenelamp.signedInAs.1";
/** Makes other tabs ask the server. Only signing out removes the key, which also clears their screens. */
export const UNKNOWN_ACCOUNT = "";

export function looksSignedIn() {
  try {
    return Boolean(localStorage.getItem(SIGNED_IN_KEY));
  } catch {
    // A browser that blocks site data can still read the public pages.
    return false;
  }
}
