import type { Storage } from '@/services/storage';

type Operation = keyof Storage;

export class MemoryStorage implements Storage {
  readonly values = new Map<string, string>();
  /** Every call, in order, including the failed ones. */
  readonly calls: { operation: Operation; key: string }[] = [];
  /** Returning true makes the call reject without an effect. */
  shouldFail: (operation: Operation, key: string) => boolean = () => false;

  async get(key: string) {
    this.recordCall('get', key);
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string) {
    this.recordCall('set', key);
    this.values.set(key, value);
  }

  async remove(key: string) {
    this.recordCall('remove', key);
    this.values.delete(key);
  }

  private recordCall(operation: Operation, key: string) {
    this.calls.push({ operation, key });
    if (this.shouldFail(operation, key)) throw new Error(`${operation}("${key}") failed.`);
  }
}
