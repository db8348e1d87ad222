/** The channel that exists on the fake, and its owner. */
export const STREAMER = "sample_streamer";
export const OTHER_CHANNEL = "other_channel";
export const CROWD = Array.from({ length: 5000 }, (_, index) => `crowd_${index}`);

export const idOf = (login) =>
  String([...login].reduce((id, letter) => (id * 31 + letter.charCodeAt(0)) % 1e9, 7));

const channels = new Map([STREAMER, OTHER_CHANNEL, ...CROWD].map((login) => [idOf(login), login]));
export const channelWithId = (id) => channels.get(id);
