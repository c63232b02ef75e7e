// Paths are joined by the library's own code, which it doesn't export.
const { PathUtilities } = require(
  require.resolve('expo-file-system/package.json').replace('package.json', 'src/pathUtilities'),
);

const FOLDER = Symbol('folder');
const entries = new Map();
let container;
let serial = 0;

const bare = (uri) => uri.replace(/\/$/, '');
const parentOf = (uri) => bare(uri).replace(/\/[^/]*$/, '');
const inside = (uri) => [...entries.keys()].filter((key) => key.startsWith(`${bare(uri)}/`));
const filesIn = (folder) =>
  inside(`${container}/${folder}`)
    .filter((uri) => entries.get(uri) !== FOLDER)
    .map((uri) => uri.slice(`${container}/${folder}/`.length))
    .sort();

function makeFolders(uri) {
  for (let at = bare(uri); at.startsWith(container); at = parentOf(at)) entries.set(at, FOLDER);
}

function write(uri, content) {
  const { failWrites } = files;
  if (failWrites === true || (failWrites && uri.includes(failWrites))) {
    throw new Error('No space left on device');
  }
  if (entries.get(parentOf(uri)) !== FOLDER) throw new Error(`No folder for ${uri}`);
  entries.set(bare(uri), content);
}

/** An image file holds a description, such as `{ width, height, name, exif }`, instead of bytes. */
export const files = {
  /** true fails every write; a string fails those whose address contains it. */
  failWrites: false,

  read: (uri) => entries.get(uri),
  /** Names under Documents/photos. */
  photos: () => filesIn('Documents/photos'),
  /** Names under the cache. */
  temporary: () => filesIn('Caches'),

  /** Places a file anywhere, as someone other than the app. */
  put(uri, content) {
    makeFolders(parentOf(uri));
    entries.set(uri, content);
    return uri;
  },

  /** Writes a new file into a cache folder, as the camera, picker and manipulator do. */
  cache(folder, content) {
    const uri = `${container}/Caches/${folder}/${++serial}.jpg`;
    makeFolders(parentOf(uri));
    write(uri, content);
    return uri;
  },

  /** What iOS does on an update. */
  moveAppFolder() {
    const moved = `file:///app-${++serial}`;
    for (const uri of [container, ...inside(container)]) {
      entries.set(uri.replace(container, moved), entries.get(uri));
      entries.delete(uri);
    }
    container = moved;
  },

  reset() {
    files.failWrites = false;
    entries.clear();
    container = 'file:///app';
    makeFolders(`${container}/Documents`);
    makeFolders(`${container}/Caches`);
  },
};

class Entry {
  get name() {
    return PathUtilities.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }

  get exists() {
    return entries.has(bare(this.uri));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of [bare(this.uri), ...inside(this.uri)]) entries.delete(uri);
  }
}

class File extends Entry {
  constructor(...parts) {
    super();
    this.uri = bare(PathUtilities.join(...parts));
  }

  write(content, { encoding } = {}) {
    write(this.uri, encoding === 'base64' ? Buffer.from(content, 'base64').toString() : content);
  }

  async move(target) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    if (target.exists) throw new Error(`${target.uri} already exists`);
    write(target.uri, entries.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}

class Directory extends Entry {
  constructor(...parts) {
    super();
    this.uri = `${bare(PathUtilities.join(...parts))}/`;
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (intermediates) makeFolders(parentOf(this.uri));
    write(this.uri, FOLDER);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return inside(this.uri)
      .filter((uri) => parentOf(uri) === bare(this.uri))
      .map((uri) => (entries.get(uri) === FOLDER ? new Directory(uri) : new File(uri)));
  }
}

class Paths extends PathUtilities {
  static get document() {
    return new Directory(container, 'Documents');
  }

  static get cache() {
    return new Directory(container, 'Caches');
  }

  static info(uri) {
    const exists = entries.has(bare(uri));
    return { exists, isDirectory: exists ? entries.get(bare(uri)) === FOLDER : null };
  }
}

export const library = { Directory, File, Paths };
