import { isRemovedBy, type ChatMessage, type Removal } from "@scenelamp/contract/chat";

/** About 50 ordinary messages, which fill a screen. */
export const BACKLOG_BYTES = 8 * 1024;

const rowOf = ({ id, user, login, color, badges, text, emotes, emoteUrls, at }: ChatMessage) =>
  [id, user, login, color, badges, text, emotes, emoteUrls, at] as const;
const lineOf = (message: ChatMessage) => `\n${JSON.stringify(rowOf(message))}`;
const lineStart = (id: string) => `\n[${JSON.stringify(id)},`;

function messageIn(line: string): ChatMessage {
  const row = JSON.parse(line) as ReturnType<typeof rowOf>;
  const [id, user, login, color, badges, text, emotes, emoteUrls, at] = row;
  return { id, user, login, color, badges, text, emotes, emoteUrls, at };
}

/** A channel's newest messages, as JSON lines. As objects they would be most of a busy process's memory. */
export function createBacklog() {
  const bytes = Buffer.alloc(BACKLOG_BYTES);
  let length = 0;

  function messages() {
    const [, ...lines] = bytes.toString("utf8", 0, length).split("\n");
    return lines.map(messageIn);
  }

  function add(message: ChatMessage) {
    const line = lineOf(message);
    const surplus = length + Buffer.byteLength(line) - BACKLOG_BYTES;
    if (surplus > length) return;
    if (surplus > 0) {
      const firstKept = bytes.subarray(0, length).indexOf("\n", surplus);
      length = firstKept < 0 ? 0 : bytes.copy(bytes, 0, firstKept, length);
    }
    length += bytes.write(line, length);
  }

  return {
    messages,
    add,
    has: (id: string) => bytes.subarray(0, length).includes(lineStart(id)),
    remove(removal: Removal) {
      const kept = messages().filter((message) => !isRemovedBy(removal, message));
      length = bytes.write(kept.map(lineOf).join(""));
    },
  };
}
