import { photoFiles } from '@/services/photoFiles';
import { discardsDoc } from './documents';
import { type Transaction, transact } from './engine/transaction';

// Files can't join a transaction, so they are listed in one and deleted after it. Only listed
// files are ever deleted: a missing record may just mean that storage failed.

export async function discardFiles(tx: Transaction, paths: string[]): Promise<void> {
  tx.put(discardsDoc, [...(await tx.get(discardsDoc)), ...paths]);
}

export async function deleteDiscardedFiles(tx: Transaction): Promise<void> {
  const paths = await tx.get(discardsDoc);
  if (paths.length === 0) return;
  for (const path of paths) await photoFiles.remove(path);
  tx.delete(discardsDoc);
  await tx.flush();
}

/** What it fails to delete stays listed for the next time. */
export function sweepFiles(): Promise<void> {
  return transact(deleteDiscardedFiles).catch(() => {});
}
