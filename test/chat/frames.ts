export const moment = (seconds) => new Date(seconds * 1000).toISOString();

export const chatFrame = (number, fields = {}) => ({
  type: "chat",
  id: `${number}`,
  user: "pike",
  login: "pike",
  color: "",
  badges: [],
  text: `message ${number}`,
  emotes: [],
  emoteUrls: {},
  at: moment(number),
  ...fields,
});
