import type { View } from 'react-native';
import type { CardAction, CardOutcome } from './cardExport.types';
import type { PixelSize } from './photoFormat';

const DOWNLOAD_GRACE_MS = 60_000;

export function cardLayoutScale(): number {
  return 1;
}

/** Undoes, in html2canvas's copy of the page, all that fits the card onto the screen. */
function isolate(_page: Document, card: HTMLElement): void {
  for (let parent = card.parentElement; parent; parent = parent.parentElement) {
    Object.assign(parent.style, { transform: 'none', overflow: 'visible', opacity: '1' });
  }
  // At a fractional offset the edges would blend with the background.
  Object.assign(card.style, { position: 'fixed', top: '0', left: '0', margin: '0' });
}

async function capture(card: HTMLElement, size: PixelSize): Promise<Blob> {
  // view-shot wraps the same library, but can't pass it these options.
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(card, {
    width: size.width,
    height: size.height,
    scale: 1,
    logging: false,
    ignoreElements: (element) => element.tagName === 'CANVAS',
    onclone: isolate,
  });
  return new Promise((resolve, reject) => {
    canvas.toBlob((blob) =>
      blob ? resolve(blob) : reject(new Error('The card could not be encoded')),
    );
  });
}

function download(file: File): CardOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return 'downloaded';
}

export async function exportCard(
  action: CardAction,
  view: View,
  size: PixelSize,
  fileName: string,
): Promise<CardOutcome> {
  const png = await capture(view as unknown as HTMLElement, size);
  const file = new File([png], fileName, { type: 'image/png' });
  if (action === 'save' || !navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
    return 'shared';
  } catch (error) {
    const { name } = error as DOMException;
    if (name === 'AbortError') return 'cancelled';
    // The tap's permission to share can run out while the card is drawn.
    if (name === 'NotAllowedError') return download(file);
    throw error;
  }
}
