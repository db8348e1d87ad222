/**
 * Reads one piece of OBS's state again. Events and replies overtake each other, so an answer counts
 * only if nobody asked again while it was under way; the last word is always a fresh read.
 */
export function createRereader<Answer, Key = void>(
  read: (key: Key) => Promise<Answer>,
  apply: (answer: Answer, key: Key) => void,
): (key: Key) => Promise<void> {
  const running = new Map<Key, Promise<void>>();
  const overtaken = new Set<Key>();

  async function readUntilCurrent(key: Key) {
    let answer: Answer;
    try {
      do {
        overtaken.delete(key);
        answer = await read(key);
      } while (overtaken.has(key));
    } finally {
      running.delete(key);
    }
    apply(answer, key);
  }

  return function reread(key): Promise<void> {
    const underWay = running.get(key);
    if (underWay) {
      overtaken.add(key);
      // That read may belong to a link that has just been replaced.
      return underWay.catch(() => running.get(key) ?? reread(key));
    }
    const started = readUntilCurrent(key);
    running.set(key, started);
    return started;
  };
}
