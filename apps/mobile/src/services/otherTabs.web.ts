export async function withWriteLock<T>(task: () => Promise<T>): Promise<T> {
  return await navigator.locks.request('nc:write', task);
}

export function onChangeElsewhere(listener: (key: string | null) => void): () => void {
  const handle = (event: StorageEvent) => listener(event.key);
  window.addEventListener('storage', handle);
  return () => window.removeEventListener('storage', handle);
}
