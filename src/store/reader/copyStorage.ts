import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import type { SealedLedger } from '@/core/interfaces/relay';
import type { DeviceServices } from '@/core/interfaces/services';
import { instantSchema } from '@/core/models/primitives';
import { shareKeysSchema, type ShareKeys } from '@/core/sharing/keys';
import { FOLDER, KEYS, MEMORY } from './places';

const NEWLINE = 0x0a;

const headerSchema = z.object({ version: z.int(), etag: z.string(), updatedAt: instantSchema });

const memorySchema = z.object({
  personId: z.string().nullable(),
  /** The relay no longer knows the code. */
  gone: z.boolean(),
});
export type Memory = z.infer<typeof memorySchema>;
export const NO_MEMORY: Memory = { personId: null, gone: false };

const ledgerName = ({ lookupId }: ShareKeys): string => `${lookupId}.ledger`;
const receiptName = ({ lookupId }: ShareKeys, id: string): string => `${lookupId}.${id}`;

/** The followed purse on this device. Its files stay sealed, and only the secure store opens them. */
export class CopyStorage {
  constructor(private readonly device: Pick<DeviceServices, 'files' | 'secrets' | 'settings'>) {}

  async readKeys(): Promise<ShareKeys | null> {
    const stored = await this.device.secrets.get(KEYS);
    return stored ? shareKeysSchema.parse(JSON.parse(stored)) : null;
  }

  writeKeys(keys: ShareKeys): Promise<void> {
    return this.device.secrets.set(KEYS, JSON.stringify(keys));
  }

  async holdsLedger(): Promise<boolean> {
    return (await this.device.files.list(FOLDER)).some((name) => name.endsWith('.ledger'));
  }

  async readLedger(keys: ShareKeys): Promise<SealedLedger | null> {
    const bytes = await this.device.files.read(FOLDER, ledgerName(keys));
    if (!bytes) return null;
    const end = bytes.indexOf(NEWLINE);
    const header = headerSchema.parse(JSON.parse(new TextDecoder().decode(bytes.subarray(0, end))));
    return { ...header, sealed: bytes.subarray(end + 1) };
  }

  /** One file, because a blob opens only with its own version. */
  writeLedger(keys: ShareKeys, { sealed, ...header }: SealedLedger): Promise<void> {
    const bytes = concatBytes(utf8ToBytes(`${JSON.stringify(header)}\n`), sealed);
    return this.device.files.write(FOLDER, ledgerName(keys), bytes);
  }

  readReceipt(keys: ShareKeys, id: string): Promise<Uint8Array | null> {
    return this.device.files.read(FOLDER, receiptName(keys, id));
  }

  writeReceipt(keys: ShareKeys, id: string, sealed: Uint8Array): Promise<void> {
    return this.device.files.write(FOLDER, receiptName(keys, id), sealed);
  }

  async readMemory(): Promise<Memory> {
    const stored = await this.device.settings.get(MEMORY);
    return stored ? memorySchema.parse(JSON.parse(stored)) : NO_MEMORY;
  }

  writeMemory({ personId, gone }: Memory): Promise<void> {
    return this.device.settings.set(MEMORY, JSON.stringify({ personId, gone }));
  }

  /** Removes the files of other codes, and receipts that the ledger no longer names. */
  async keepOnly(keys: ShareKeys, receiptIds: string[]): Promise<void> {
    const { files } = this.device;
    const needed = new Set([ledgerName(keys), ...receiptIds.map((id) => receiptName(keys, id))]);
    const spare = (await files.list(FOLDER)).filter((name) => !needed.has(name));
    await Promise.all(spare.map((name) => files.remove(FOLDER, name)));
  }

  /** The key goes first: whatever a failure leaves behind can then not be read. */
  async wipe(): Promise<void> {
    await this.device.secrets.remove(KEYS);
    await this.device.files.removeFolder(FOLDER);
    await this.device.settings.remove(MEMORY);
  }
}
