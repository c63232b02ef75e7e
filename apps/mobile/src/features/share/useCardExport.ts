import type { CardSize } from '@nocontact/domain';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { exportCard } from '@/services/cardExport';
import type { CardAction } from '@/services/cardExport.types';
import { SAVE_FAILED, showToast } from '@/store/toast';
import { CARD_FRAMES } from './card/content';
import type { CardStatus } from './card/ShareCard';

const FAILED = { share: "Couldn't share the card, try again", save: SAVE_FAILED };
const CONFIRMATIONS = { saved: 'Saved to your photos', downloaded: 'Card downloaded' };

interface CardExport {
  card: RefObject<View | null>;
  working?: CardAction;
  /** The photo library was refused. */
  denied: boolean;
  request(action: CardAction): void;
}

/** A request waits for the card's art, and a second one while it runs is ignored. */
export function useCardExport(status: CardStatus, size: CardSize, days: number): CardExport {
  const card = useRef<View>(null);
  const started = useRef(false);
  const [working, setWorking] = useState<CardAction>();
  const [denied, setDenied] = useState(false);

  useEffect(() => {
    if (!working || status === 'drawing' || started.current) return;
    started.current = true;

    async function run(action: CardAction) {
      if (status === 'failed' || !card.current) throw new Error('The card was not drawn');
      const { width, height } = CARD_FRAMES[size];
      const name = `day-${days}-${size}.png`;
      const outcome = await exportCard(action, card.current, { width, height }, name);
      if (action === 'save') setDenied(outcome === 'denied');
      if (outcome === 'saved' || outcome === 'downloaded') showToast(CONFIRMATIONS[outcome]);
    }

    run(working)
      .catch(() => showToast(FAILED[working]))
      .finally(() => {
        started.current = false;
        setWorking(undefined);
      });
  }, [working, status, size, days]);

  return { card, working, denied, request: (action) => setWorking((now) => now ?? action) };
}
