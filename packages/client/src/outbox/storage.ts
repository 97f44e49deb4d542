/** The part of AsyncStorage that the outbox uses. */
export interface DeviceStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Raise it when the shape of anything stored changes, and migrate the old shape. */
const FORMAT = 1;

/**
 * Values under one prefix, each with a key of its own. Two browser tabs share a storage that has no
 * transactions, and would overwrite each other's additions to a single list.
 */
export class Shelf<Value extends { id: string }> {
  constructor(
    private readonly storage: DeviceStorage,
    private readonly prefix: string,
  ) {}

  /** What a newer version of the app wrote is neither read nor removed. */
  async readAll(): Promise<Value[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    if (keys.length === 0) return [];
    return (await this.storage.multiGet(keys)).flatMap(([, text]) => {
      try {
        const { format, value } = JSON.parse(text ?? '') as { format: number; value: Value };
        return format === FORMAT ? [value] : [];
      } catch {
        return [];
      }
    });
  }

  async put(values: readonly Value[]): Promise<void> {
    if (values.length === 0) return;
    await this.storage.multiSet(
      values.map((value) => [this.prefix + value.id, JSON.stringify({ format: FORMAT, value })]),
    );
  }

  async remove(values: readonly { id: string }[]): Promise<void> {
    if (values.length > 0) await this.storage.multiRemove(values.map(({ id }) => this.prefix + id));
  }
}
