import { once } from "node:events";
import { connect } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

// Numbers and offsets are those of the X11 core protocol, spoken little-endian.
const GREETING = Buffer.from([0x6c, 0, 11, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
const Opcode = { getWindowAttributes: 3, queryTree: 15, internAtom: 16, sendEvent: 25 };
const CLIENT_MESSAGE_OF_WORDS = 33 | (32 << 8);
const REPLY = 1;
const VIEWABLE = 2;
const POLL_MS = 50;

const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const padded = (length: number) => Math.ceil(length / 4) * 4;

async function openDisplay(name: string) {
  const socket = connect(`/tmp/.X11-unix/X${name.slice(1)}`);

  async function read(length: number): Promise<Buffer> {
    const bytes = length === 0 ? Buffer.alloc(0) : (socket.read(length) as Buffer | null);
    return bytes ?? once(socket, "readable").then(() => read(length));
  }

  function tell(opcode: number, body: Buffer) {
    const length = padded(4 + body.length);
    socket.write(Buffer.concat([words(opcode | ((length / 4) << 16)), body], length));
  }

  async function ask(opcode: number, body: Buffer) {
    tell(opcode, body);
    const head = await read(32);
    return head[0] === REPLY ? Buffer.concat([head, await read(head.readUInt32LE(4) * 4)]) : Buffer.alloc(32);
  }

  const atom = async (text: string) =>
    (await ask(Opcode.internAtom, Buffer.concat([words(text.length), Buffer.from(text)]))).readUInt32LE(8);

  socket.write(GREETING);
  const setUp = await read((await read(8)).readUInt16LE(6) * 4);
  const root = setUp.readUInt32LE(32 + padded(setUp.readUInt16LE(16)) + 8 * setUp.readUInt8(21));
  const closeRequest = [await atom("WM_PROTOCOLS"), await atom("WM_DELETE_WINDOW"), 0, 0, 0, 0];

  return {
    async topWindow() {
      const tree = await ask(Opcode.queryTree, words(root));
      for (let offset = tree.length - 4; offset >= 32; offset -= 4) {
        const id = tree.readUInt32LE(offset);
        if ((await ask(Opcode.getWindowAttributes, words(id)))[26] === VIEWABLE) return id;
      }
    },
    askToClose: (id: number) =>
      tell(Opcode.sendEvent, words(id, 0, CLIENT_MESSAGE_OF_WORDS, id, ...closeRequest)),
    end: () => socket.destroy(),
  };
}

/**
 * Presses the close button of each window on a display, dialogs first. A signal will not do: OBS 29
 * shuts down inside its signal handler, and crashes if that interrupted a repaint.
 */
export async function closeWindows(displayName: string) {
  const display = await openDisplay(displayName);
  let closing: number | undefined;
  for (let top = await display.topWindow(); top; top = await display.topWindow()) {
    if (top !== closing) display.askToClose(top);
    closing = top;
    await sleep(POLL_MS);
  }
  display.end();
}
