import type { ChatSource } from "../chat/source";
import type { TwitchAddresses } from "./addresses";
import { openIrcConnection, type IrcConnection } from "./ircConnection";

/** Channels share connections, since twurple's client is far heavier than all else that an account holds. */
export function createChannelReader(addresses: TwitchAddresses): ChatSource["read"] {
  const connections = new Set<IrcConnection>();

  return (channel, listener) => {
    const open = [...connections];
    const connection =
      open.find(({ reads }) => reads(channel)) ??
      open.find(({ hasRoom }) => hasRoom()) ??
      openIrcConnection(addresses);
    connections.add(connection);
    const leave = connection.read(channel, listener);
    return () => {
      leave();
      if (connection.isUnused() && connections.delete(connection)) connection.close();
    };
  };
}
