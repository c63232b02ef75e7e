import { files } from './files';

export const manipulator = {
  /** Contexts and bitmaps that have not been released. */
  held: new Set(),
  reset: () => manipulator.held.clear(),
};

function hold(object) {
  manipulator.held.add(object);
  return Object.assign(object, { release: () => manipulator.held.delete(object) });
}

function manipulate(uri) {
  const source = files.read(uri);
  let size;
  const context = hold({
    resize(next) {
      size = next;
      return context;
    },
    async renderAsync() {
      if (!source?.width) throw new Error(`Could not load the image: ${uri}`);
      const { width, height } = size ?? source;
      return hold({
        width,
        height,
        async saveAsync({ format }) {
          // Only the pixels are encoded; `name` stands for what they show.
          const saved = files.cache('ImageManipulator', {
            width,
            height,
            format,
            name: source.name,
          });
          return { uri: saved, width, height };
        },
      });
    },
  });
  return context;
}

export const library = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
