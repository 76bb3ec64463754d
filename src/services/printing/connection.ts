import { Mutex } from "async-mutex";
import { meansNoPaper, PAPER_QUERY } from "./escPos";
import { PrintFailure, stopIfLate } from "./failure";
import type { BluetoothLink } from "./link";

const CHUNK_BYTES = 512;
const BYTES_PER_MS = 16;
const POLL_MS = 20;
/** A printer that is known to answer gets longer, as it may still be printing the last slip. */
const REPLY_WAIT_MS = { unknown: 300, answering: 1500 };
const LONG_IDLE_MS = 60_000;

type Paper = "loaded" | "out" | "unknown";

interface Socket {
  /** Whether the printer answers the paper query; undefined until it has been asked. */
  answers?: boolean;
  usedAt: number;
  inMidSlip?: boolean;
}

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** The link to one printer. It stays open between slips, because closing it loses the last lines. */
export function createConnection(link: BluetoothLink, address: string, now: () => Date) {
  // A connect or a write cannot be cancelled, so the next job waits for it and takes over its link.
  const turns = new Mutex();
  let socket: Socket | null = null;
  /** The longest slip sent since the printer last answered. Its end may never have arrived. */
  let unconfirmedBytes = 0;

  async function write(bytes: Uint8Array, deadline: AbortSignal) {
    stopIfLate(deadline);
    await link.write(address, bytes);
  }

  async function writePaced(bytes: Uint8Array, deadline: AbortSignal) {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      const chunk = bytes.subarray(at, at + CHUNK_BYTES);
      await write(chunk, deadline);
      await pause(Math.ceil(chunk.length / BYTES_PER_MS));
    }
  }

  async function askPaper(waitMs: number, deadline: AbortSignal): Promise<Paper> {
    // A late answer to an earlier query must not pass for this one's.
    await link.read(address);
    await write(PAPER_QUERY, deadline);
    for (let waited = 0; waited <= waitMs; waited += POLL_MS) {
      if (waited > 0) await pause(POLL_MS);
      const reply = (await link.read(address)).at(-1);
      if (reply !== undefined) return meansNoPaper(reply) ? "out" : "loaded";
    }
    return "unknown";
  }

  /** Rejects when the link proves dead. */
  async function probe(open: Socket, deadline: AbortSignal): Promise<Paper> {
    // Zeros print nothing. One lets a silent printer's link fail before a slip is on it.
    if (open.answers === false) return write(Uint8Array.of(0), deadline).then(() => "unknown");
    // On a new link they fill up a picture that was broken off, or it would swallow the next slip.
    if (open.answers === undefined) await writePaced(new Uint8Array(unconfirmedBytes), deadline);

    const paper = await askPaper(REPLY_WAIT_MS[open.answers ? "answering" : "unknown"], deadline);
    if (open.answers && paper === "unknown") throw new PrintFailure("unreachable");
    open.answers = paper !== "unknown";
    unconfirmedBytes = 0;
    return paper;
  }

  /** Null when there is no link to trust: a write to a dead one can still succeed. */
  async function probeKeptLink(deadline: AbortSignal): Promise<Paper | null> {
    if (!socket || socket.inMidSlip) return null;
    const idleMs = Math.abs(now().getTime() - socket.usedAt);
    if (!socket.answers && idleMs > LONG_IDLE_MS) return null;
    return probe(socket, deadline).catch(() => null);
  }

  async function hangUp() {
    socket = null;
    // It rejects when there was nothing to close.
    await link.disconnect(address).catch(() => undefined);
  }

  async function probeNewLink(deadline: AbortSignal): Promise<Paper> {
    stopIfLate(deadline);
    // The native module would hand back any socket that it still remembers, dead or not.
    await hangUp();
    await link.connect(address);
    socket = { usedAt: now().getTime() };
    return probe(socket, deadline);
  }

  return {
    open: (deadline: AbortSignal) =>
      turns.runExclusive(async () => {
        const paper = (await probeKeptLink(deadline)) ?? (await probeNewLink(deadline));
        if (paper === "out") throw new PrintFailure("outOfPaper");
      }),
    /** Never tries twice: part of the slip may be on paper already. */
    send: (bytes: Uint8Array, deadline: AbortSignal) =>
      turns.runExclusive(async () => {
        if (!socket) throw new PrintFailure("unreachable");
        unconfirmedBytes = Math.max(unconfirmedBytes, bytes.length);
        socket.inMidSlip = true;
        await writePaced(bytes, deadline);
        socket = { answers: socket.answers, usedAt: now().getTime() };
      }),
    close: () => turns.runExclusive(async () => socket && hangUp()),
  };
}

export type Connection = ReturnType<typeof createConnection>;
