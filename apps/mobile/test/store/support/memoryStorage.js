const MB = 1024 * 1024;

/** The storage interface in memory, with the worst habits of both phones. */
export class MemoryStorage {
  disk = new Map();
  /** Android's total, once the config plugin has raised it. */
  capacity = 256 * MB;
  /** Called before each call with its kind and key; it may throw. */
  beforeCall = () => {};
  /** Makes of a stored value what a read hands back. */
  onRead = (key, value) => value;

  #used = 0;
  // iOS, until a relaunch: a failed write reads back as written, and a failed read as missing.
  #illusions = new Map();

  relaunch(disk = this.disk) {
    this.disk = new Map(disk);
    this.#used = [...disk.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
    this.#illusions.clear();
  }

  get used() {
    return this.#used;
  }

  async get(key) {
    if (this.#illusions.has(key)) return this.#illusions.get(key);
    this.#orPretend(key, null, () => this.beforeCall('read', key));
    const value = this.disk.get(key) ?? null;
    // Android writes such a value, and then can't read it.
    if (value?.length > MB / 3 && Buffer.byteLength(value) > MB) throw new Error('Row too big');
    return value && this.onRead(key, value);
  }

  async set(key, value) {
    const growth = Buffer.byteLength(value) - Buffer.byteLength(this.disk.get(key) ?? '');
    this.#orPretend(key, value, () => {
      this.beforeCall('write', key);
      if (growth > 0 && this.#used + growth > this.capacity) throw new Error('Disk is full');
    });
    this.#used += growth;
    this.disk.set(key, value);
    this.#illusions.delete(key);
  }

  /** One key at a time, so that it can stop halfway. */
  async remove(keys) {
    for (const key of keys) {
      this.beforeCall('write', key);
      this.#used -= Buffer.byteLength(this.disk.get(key) ?? '');
      this.disk.delete(key);
      this.#illusions.delete(key);
    }
  }

  async keys() {
    this.beforeCall('read', '*');
    return [...this.disk.keys()];
  }

  #orPretend(key, illusion, check) {
    try {
      check();
    } catch (error) {
      this.#illusions.set(key, illusion);
      throw error;
    }
  }
}
