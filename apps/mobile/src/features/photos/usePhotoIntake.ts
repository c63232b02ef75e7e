import { type DateKey, Refusal } from '@nocontact/domain';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '@/components/useAction';
import { recoverPickedPhoto } from '@/services/gallery';
import { UnreadableImageError } from '@/services/photoFiles';
import { discardTemporaryFile } from '@/services/temporaryFiles';
import { savePhoto, usePhoto } from '@/store/photos';
import { saved, showToast } from '@/store/toast';

const NOT_AN_IMAGE = "That file isn't a photo that can be read. Choose another one.";

interface PhotoIntake {
  /** Takes a photo from the camera or the gallery; null stands for a cancel. */
  receive(source: () => Promise<string | null>): void;
  busy: boolean;
  /** A photo is waiting for a yes, since it would replace the day's. */
  asking: boolean;
  replace(): Promise<void>;
  keepOld(): void;
}

export function usePhotoIntake(journeyId: string, date: DateKey, onSaved: () => void): PhotoIntake {
  const existing = usePhoto(journeyId, date);
  const [waiting, setWaiting] = useState<string>();

  async function store(uri: string) {
    const write = savePhoto(journeyId, date, uri).catch((error) => {
      throw error instanceof UnreadableImageError ? new Refusal(NOT_AN_IMAGE) : error;
    });
    if (await saved(write)) onSaved();
  }

  const [receive, busy] = useAction(async (source: () => Promise<string | null>) => {
    const uri = await source().catch((error) => {
      showToast(
        error instanceof UnreadableImageError ? NOT_AN_IMAGE : "Couldn't get the photo, try again",
      );
    });
    if (!uri) return;
    if (existing !== null) return setWaiting(uri);
    await store(uri);
    discardTemporaryFile(uri);
  });

  useEffect(() => (waiting ? () => discardTemporaryFile(waiting) : undefined), [waiting]);

  // Android may have closed the app's screen while the gallery was open.
  const recovered = useRef(false);
  useEffect(() => {
    if (existing === undefined || recovered.current) return;
    recovered.current = true;
    receive(recoverPickedPhoto);
  });

  return {
    receive,
    busy,
    asking: waiting !== undefined,
    replace: async () => (waiting ? store(waiting) : undefined),
    keepOld: () => setWaiting(undefined),
  };
}
