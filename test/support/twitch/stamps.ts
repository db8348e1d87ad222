let last = 0;

/** The time, but never the same millisecond twice, so that what a test does in order stays in order. */
export const nextStamp = () => (last = Math.max(Date.now(), last + 1));
