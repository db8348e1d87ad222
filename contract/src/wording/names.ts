import { codePoints, MAX_LENGTH } from "../input";

export function shorten(text: string) {
  if (codePoints(text) <= MAX_LENGTH.title) return text;
  const kept = Array.from(text).slice(0, MAX_LENGTH.title - 1);
  return `${kept.join("").trimEnd()}…`;
}

/** An address as people say it. A password in it stays off the screen, which may be on stream. */
export function shortAddress(url: string) {
  return url.replace(/^https?:\/\/(?:[^/]*@)?(?:www\.)?/, "").replace(/\/?(?:[?#].*)?$/, "");
}

export const titleForLink = (url: string) => shorten(shortAddress(url).replace(/\/.*/, ""));

export const fileNameOf = (path: string) => path.split(/[\\/]/).filter(Boolean).pop() ?? path;

export const titleForSound = (path: string) =>
  shorten(
    fileNameOf(path)
      .replace(/(\S)\.\w+$/, "$1")
      .trim(),
  );
