export function discardTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** A browser's copies are object URLs, each revoked by whoever made it. */
export async function clearTemporaryFiles(): Promise<void> {}
