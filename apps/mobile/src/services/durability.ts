/** Phones never evict an app's data. */
export function askToKeepData(): void {}
