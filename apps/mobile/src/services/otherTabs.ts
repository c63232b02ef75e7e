// A phone runs one copy of the app, so there is nobody to wait for or to listen to.

export function withWriteLock<T>(task: () => Promise<T>): Promise<T> {
  return task();
}

/** The listener gets the changed key, or null when everything was cleared. */
export const onChangeElsewhere: (listener: (key: string | null) => void) => () => void =
  () => () => {};
