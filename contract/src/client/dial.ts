import { SOCKET_PATH } from "../socket";

export interface Line {
  send(text: string): void;
  close(): void;
}

/** Opens one connection to the server's socket. It calls no handler before it has returned. */
export type Dial = (handlers: {
  onOpen(): void;
  onText(text: string): void;
  onClose(code: number): void;
}) => Line;

export function createDial(serverUrl: string, Socket: new (url: string) => WebSocket = WebSocket): Dial {
  const url = serverUrl.replace(/^http/i, "ws").replace(/\/$/, "") + SOCKET_PATH;
  return ({ onOpen, onText, onClose }) => {
    const socket = new Socket(url);
    socket.onopen = onOpen;
    socket.onmessage = ({ data }) => onText(String(data));
    socket.onclose = ({ code }) => onClose(code);
    // A close follows every error.
    socket.onerror = () => undefined;
    return socket;
  };
}
