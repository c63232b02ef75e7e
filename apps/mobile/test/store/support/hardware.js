import { randomFrom } from '../../data/seed';
import { MemoryStorage } from './memoryStorage';

/** What stands in for the device under the real store. */
export const hardware = {
  storage: new MemoryStorage(),
  /** Photo name to the source that it was made from. */
  files: new Map(),
  now: 0,
  zone: 'UTC',
  random: randomFrom(0),
};

export const photoFiles = {
  async add(source, name) {
    hardware.storage.beforeCall('write', name);
    hardware.files.set(name, source);
  },
  async remove(path) {
    for (const name of [...hardware.files.keys()].filter((name) => name.startsWith(path))) {
      hardware.storage.beforeCall('write', name);
      hardware.files.delete(name);
    }
  },
};
