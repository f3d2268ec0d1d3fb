import {z} from 'zod';

import type {KeyValueStorage} from 'services/keyValueStorage';
import type {ParsedValue, StoreDefinition} from 'storage/definition';
import {logWarning} from 'utils/logger';
import {createSerialQueue} from 'utils/serialQueue';

export const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({version: z.literal(STORAGE_FORMAT_VERSION), value: z.unknown()});

export interface StoreSnapshot<Value> {
  status: 'loading' | 'ready' | 'error';
  /** The default value until `status` is `ready`. */
  value: Value;
}

/** One versioned value in key-value storage. Screens and background tasks share an instance, which orders their writes. */
export class Store<Value> {
  private snapshot: StoreSnapshot<Value>;
  private readonly listeners = new Set<() => void>();
  private readonly enqueueOperation = createSerialQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly definition: StoreDefinition<Value>,
  ) {
    this.snapshot = {status: 'loading', value: definition.defaultValue};
  }

  getSnapshot = (): StoreSnapshot<Value> => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Rejects when storage cannot be read. The next call tries again. */
  loadValue(): Promise<Value> {
    return this.enqueueOperation(() => this.ensureLoaded());
  }

  /** Publishes the new value once it is written. If the write fails, the previous value stays and this rejects. */
  updateValue(computeValue: (previousValue: Value) => Value): Promise<Value> {
    return this.enqueueOperation(async () => {
      const previousValue = await this.ensureLoaded();
      const value = computeValue(previousValue);
      if (value !== previousValue) {
        await this.writeValue(value);
        this.publishSnapshot({status: 'ready', value});
      }
      return value;
    });
  }

  private async ensureLoaded(): Promise<Value> {
    if (this.snapshot.status !== 'ready') {
      try {
        this.publishSnapshot({status: 'ready', value: await this.readValue()});
      } catch (error) {
        this.publishSnapshot({...this.snapshot, status: 'error'});
        throw error;
      }
    }
    return this.snapshot.value;
  }

  private async readValue(): Promise<Value> {
    const text = await this.storage.getItem(this.definition.key);
    if (text === null) {
      return this.definition.defaultValue;
    }
    const {value, isComplete} = this.parseText(text);
    if (!isComplete) {
      logWarning(`stored value ${this.definition.key} is not fully readable; moving it to a backup key`);
      await this.writeBackup(text);
      await this.writeValue(value);
    }
    return value;
  }

  private parseText(text: string): ParsedValue<Value> {
    try {
      return this.definition.parseValue(envelopeSchema.parse(JSON.parse(text)).value);
    } catch {
      return {value: this.definition.defaultValue, isComplete: false};
    }
  }

  /** Uses the first free key of `<key>.backup.1`, `<key>.backup.2` and so on. */
  private async writeBackup(text: string, backupNumber = 1): Promise<void> {
    const backupKey = `${this.definition.key}.backup.${backupNumber}`;
    const existingText = await this.storage.getItem(backupKey);
    if (existingText === null) {
      await this.storage.setItem(backupKey, text);
    } else if (existingText !== text) {
      await this.writeBackup(text, backupNumber + 1);
    }
  }

  private writeValue(value: Value): Promise<void> {
    return this.storage.setItem(this.definition.key, JSON.stringify({version: STORAGE_FORMAT_VERSION, value}));
  }

  private publishSnapshot(snapshot: StoreSnapshot<Value>): void {
    this.snapshot = snapshot;
    this.listeners.forEach(listener => listener());
  }
}
