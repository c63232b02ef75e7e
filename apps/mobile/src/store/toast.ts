import { Refusal } from '@nocontact/domain';
import { create } from 'zustand';

export const SAVE_FAILED = "Couldn't save, try again";

/** A new object each time, so that the same message can show twice. */
export const useToast = create<{ toast?: { message: string } }>(() => ({}));

export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
}

export function hideToast(): void {
  useToast.setState({ toast: undefined });
}

/** Says whether a write worked, and tells the user when it did not. */
export async function saved(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    showToast(error instanceof Refusal ? error.message : SAVE_FAILED);
    return false;
  }
}

/** For upkeep that the user did not ask for, and that the next chance will do again. */
export function quietly(write: Promise<unknown>): void {
  write.catch(() => {});
}
