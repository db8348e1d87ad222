/** The channel that exists on the fake, and its owner. */
export const STREAMER = "sample_streamer";
export const OTHER_CHANNEL = "other_channel";

export const idOf = (login) =>
  String([...login].reduce((id, letter) => (id * 31 + letter.charCodeAt(0)) % 1e9, 7));
export const channelWithId = (id) => [STREAMER, OTHER_CHANNEL].find((login) => idOf(login) === id);
