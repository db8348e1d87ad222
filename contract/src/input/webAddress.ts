// A colon before digits starts a port, as in `localhost:3000`.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const LOCAL_HOST = /^(?:[^.]+|[\d.]+|.+\.local)$/;
// The URL standard takes these as hosts: stray punctuation, and a scheme that was pasted behind a typed one.
const MISTYPED_HOST = /[!"$&'()*+,;=`{}~]|^https?$/;
const SECOND_ADDRESS = /\shttps?:\/\//i;

export const hasOtherScheme = (text: string) => SCHEME.test(text) && !/^https?:/i.test(text);

function parse(text: string) {
  try {
    const url = new URL(text);
    return MISTYPED_HOST.test(url.hostname) ? undefined : url;
  } catch {
    return undefined;
  }
}

/** Reads an http or https address as people type it, with or without the scheme. */
export function parseWebAddress(text: string): URL | undefined {
  if (hasOtherScheme(text) || /\p{Cc}/u.test(text) || SECOND_ADDRESS.test(text)) return undefined;
  if (SCHEME.test(text)) return parse(text);

  const looksLikeHost = /^(?:localhost|[^\s/\\?#@.:]+[.:][^\s/\\?#@]+)(?:[/?#]|$)/i.test(text);
  const secure = looksLikeHost ? parse(`https://${text}`) : undefined;
  // Machines at home seldom have a certificate.
  return secure && LOCAL_HOST.test(secure.hostname) ? parse(`http://${text}`) : secure;
}

export const isOnSite = (url: URL, site: string) => `.${url.hostname}`.endsWith(`.${site}`);
