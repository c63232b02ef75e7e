/** A browser may otherwise evict the only copy when its disk runs low. */
export function askToKeepData(): void {
  void navigator.storage.persist();
}
