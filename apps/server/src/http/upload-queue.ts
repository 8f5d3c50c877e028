import { Semaphore } from 'async-mutex';

/** Room is counted coarsely, because a semaphore's every release walks its whole range. */
const SLOT_BYTES = 256 * 1024;
const SLOTS = (64 * 1024 * 1024) / SLOT_BYTES;
/** So that one slow or hostile sender cannot take all of the room. */
const AT_ONCE_PER_SENDER = 2;

/** Bounds the memory that uploads take. One that has no room waits, unread, on its connection. */
export class UploadQueue {
  readonly #room = new Semaphore(SLOTS);
  readonly #senders = new Map<string, { turns: Semaphore; uploads: number }>();

  /** Settles when the upload may be read, with the function that gives its room back. */
  async admit(senderId: string, bytes: number): Promise<() => void> {
    const sender = this.#senders.get(senderId) ?? {
      turns: new Semaphore(AT_ONCE_PER_SENDER),
      uploads: 0,
    };
    this.#senders.set(senderId, sender);
    sender.uploads++;
    const [, endTurn] = await sender.turns.acquire();
    const [, freeRoom] = await this.#room.acquire(
      Math.min(Math.ceil(bytes / SLOT_BYTES) || 1, SLOTS),
    );
    return () => {
      freeRoom();
      endTurn();
      if (--sender.uploads === 0) this.#senders.delete(senderId);
    };
  }
}
