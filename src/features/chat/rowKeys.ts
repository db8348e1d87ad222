import type { ChatMessage } from "@scenelamp/contract/chat";

export interface KeyedMessage {
  key: string;
  message: ChatMessage;
}

/**
 * A FlatList keeps the measurements of every key that it has seen, so message ids would grow it for as long
 * as the stream runs. These keys are used again once their message has left the list.
 */
export function createRowKeys() {
  let keysById = new Map<string, string>();

  return (messages: ChatMessage[]): KeyedMessage[] => {
    const taken = new Set(keysById.values());
    let next = 0;
    function freeKey() {
      while (taken.has(String(next))) next++;
      return String(next++);
    }
    const rows = messages.map((message) => ({ key: keysById.get(message.id) ?? freeKey(), message }));
    keysById = new Map(rows.map(({ key, message }) => [message.id, key]));
    return rows;
  };
}
