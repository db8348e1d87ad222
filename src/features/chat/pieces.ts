import type { ChatMessage } from "@scenelamp/contract/chat";

export type Piece = { kind: "text" | "mention"; text: string } | { kind: "emote"; text: string; id: string };

// These would let a viewer reverse the rest of the line, their own name included.
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
// No script stacks more marks on a letter than this. Taller stacks draw over the neighbouring messages.
const STACKED_MARKS = /(\p{M}{4})\p{M}+/gu;
// A link or mail address counts as one word, so a name inside it is no mention.
const WORD = /(@?\w+(?:[./@-]\w+)*)/;

function splitAtMentions(text: string, channel: string): Piece[] {
  const pieces: Piece[] = [];
  for (const part of text.replace(DIRECTION_CONTROLS, "").replace(STACKED_MARKS, "$1").split(WORD)) {
    if (!part) continue;
    const last = pieces.at(-1);
    if (part.replace(/^@\b/, "").toLowerCase() === channel) pieces.push({ kind: "mention", text: part });
    else if (last?.kind === "text") last.text += part;
    else pieces.push({ kind: "text", text: part });
  }
  return pieces;
}

/** Cuts a message into text, emotes and mentions of the channel. */
export function piecesOf({ text, emotes }: Pick<ChatMessage, "text" | "emotes">, channel: string): Piece[] {
  const codePoints = Array.from(text);
  const between = (start: number, end?: number) => codePoints.slice(start, end).join("");
  const pieces: Piece[] = [];
  let position = 0;
  for (const { id, start, end } of [...emotes].sort((a, b) => a.start - b.start)) {
    if (start < position || end < start || end >= codePoints.length) continue;
    pieces.push(...splitAtMentions(between(position, start), channel));
    pieces.push({ kind: "emote", text: between(start, end + 1), id });
    position = end + 1;
  }
  return [...pieces, ...splitAtMentions(between(position), channel)];
}
