export const fakeAddresses = (port) => ({
  // twurple appends its own port, which the question mark turns into a query.
  irc: { hostName: `127.0.0.1:${port}/irc?`, ssl: false },
  consent: `http://127.0.0.1:${port}/auth/authorize`,
  posts: `http://127.0.0.1:${port}/mock/chat/messages`,
  emotes: `http://127.0.0.1:${port}/art`,
});
