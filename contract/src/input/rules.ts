import * as z from "zod";
import { codePoints, rule, trim, unwrap } from "./rule";
import { hasOtherScheme, isOnSite, parseWebAddress } from "./webAddress";

/** In code points. */
export const MAX_LENGTH = { email: 254, title: 40, message: 500, url: 2000, path: 1000 } as const;
export const CODE_LENGTH = 6;

export const emailRule = rule((text, refuse) => {
  if (!text) return refuse("required");
  if (text.length > MAX_LENGTH.email) return refuse("tooLong");
  const address = unwrap(/^[^<>@]*<([^<>]+)>$/.exec(text)?.[1] ?? text)
    .replace(/^mailto:/i, "")
    .toLowerCase();
  return z.regexes.html5Email.test(address) && /@.+\./.test(address) ? address : refuse("emailInvalid");
});

export const codeRule = rule((text, refuse) => {
  if (!text) return refuse("required");
  const digits = text.normalize("NFKC").replace(/[\s-]/g, "");
  return digits.length === CODE_LENGTH && /^\d+$/.test(digits) ? digits : refuse("codeInvalid");
});

const lineRule = (maxLength: number) =>
  rule((text, refuse) => {
    const line = trim(text.replace(/\p{Cc}+/gu, " "));
    if (!line) return refuse("required");
    return codePoints(line) > maxLength ? refuse("tooLong") : line;
  });

export const titleRule = lineRule(MAX_LENGTH.title);
export const messageRule = lineRule(MAX_LENGTH.message);

export const urlRule = rule((typed, refuse) => {
  const text = unwrap(typed);
  if (!text) return refuse("required");
  if (codePoints(text) > MAX_LENGTH.url) return refuse("tooLong");
  if (hasOtherScheme(text)) return refuse("urlNotWeb");
  const address = parseWebAddress(text)?.href;
  if (!address) return refuse("urlInvalid");
  return address.length > MAX_LENGTH.url ? refuse("tooLong") : address;
});

/** Browsers and Linux file managers copy a file as such an address. */
function pathInFileAddress(text: string) {
  if (!/^file:\/\//i.test(text)) return text;
  try {
    return trim(decodeURIComponent(text).replace(/^file:(?:\/\/\/(?=[a-z]:)|\/\/(?=\/))?/i, ""));
  } catch {
    return text;
  }
}

export const pathRule = rule((text, refuse) => {
  const path = pathInFileAddress(unwrap(text));
  if (!path) return refuse("required");
  if (codePoints(path) > MAX_LENGTH.path) return refuse("tooLong");
  if (/^[\\/]{2}/.test(path)) return refuse("pathOnNetwork");
  return /^(?:[a-zA-Z]:[\\/]|\/)\P{Cc}*$/u.test(path) ? path : refuse("pathNotAbsolute");
});

const CHANNEL_HOST = /^(?:(?:www|m|go|dashboard|player|subs)\.)?twitch\.tv$/;
const CHANNEL_IN_PATH = /^(?:\/(?:popout|moderator|embed|subs|u))*\/(\w+)(?:\/|$)/;
const TWITCH_PAGE =
  /^(?:videos|directory|settings|search|team|collections|drops|subscriptions|wallet|downloads|turbo|home|login|p|inventory|moderator)$/i;

function channelInLink(text: string) {
  const url = parseWebAddress(text);
  if (!url || !CHANNEL_HOST.test(url.hostname)) return undefined;
  if (url.hostname.startsWith("dashboard.") && !url.pathname.includes("/u/")) return undefined;
  const name = url.searchParams.get("channel") ?? CHANNEL_IN_PATH.exec(url.pathname)?.[1];
  return name && !TWITCH_PAGE.test(name) ? name : undefined;
}

/** A name, `@Name` or a twitch.tv link gives the login name. Empty text gives "": no channel. */
export const channelRule = rule((typed, refuse) => {
  const text = unwrap(typed);
  if (!text) return "";
  const name = (channelInLink(text) ?? text.replace(/^[@#]/, "")).toLowerCase();
  return /^\w{1,25}$/.test(name) ? name : refuse("channelInvalid");
});

function playerInLink(text: string) {
  const url = parseWebAddress(text);
  if (!url) return undefined;
  if (isOnSite(url, "ageofempires.com")) return url.searchParams.get("profileId");
  if (!isOnSite(url, "aoe4world.com") && !isOnSite(url, "steamcommunity.com")) return undefined;
  return /^\/(?:players|profiles)\/(\d+)/.exec(url.pathname)?.[1];
}

/** A profile id or a link to the profile gives the id. Empty text gives null: no player. */
export const playerIdRule = rule((typed, refuse) => {
  const text = unwrap(typed);
  if (!text) return null;
  const id = playerInLink(text) ?? text.replace(/^#/, "");
  if (/^7656\d{13}$/.test(id)) return refuse("playerIdIsSteam");
  return /^[1-9]\d{0,9}$/.test(id) ? id : refuse("playerIdInvalid");
});
