import { type DateKey, monthOf, type MonthKey, type Photo, toInstant } from '@nocontact/domain';
import { clock } from '@/services/clock';
import { newId } from '@/services/ids';
import { photoFiles } from '@/services/photoFiles';
import { deleteDiscardedFiles, discardFiles, sweepFiles } from './discards';
import { discardsDoc, photosDoc } from './documents';
import { useDoc } from './engine/hooks';
import { transact } from './engine/transaction';
import { existingJourney } from './journeys';

export function usePhotos(journeyId: string, month: MonthKey): Photo[] | undefined {
  return useDoc(photosDoc(journeyId, month));
}

/** Undefined while it loads, null when there is none. */
export function usePhoto(journeyId: string, date: DateKey): Photo | null | undefined {
  const photos = usePhotos(journeyId, monthOf(date));
  return photos && (photos.find((photo) => photo.date === date) ?? null);
}

/** Copies the image in, then stores its record, and only then deletes the day's old file. */
export function savePhoto(journeyId: string, date: DateKey, sourceUri: string): Promise<void> {
  return transact(async (tx) => {
    await existingJourney(tx, journeyId);
    const page = photosDoc(journeyId, monthOf(date));
    const photos = await tx.get(page);
    const old = photos.find((photo) => photo.date === date);
    const fileName = `${journeyId}/${date}-${newId()}.jpg`;

    // A folder that is still listed would take the new file with it.
    await deleteDiscardedFiles(tx);
    // Listed until its record is stored, so that a kill in between leaves no stray file.
    tx.put(discardsDoc, [fileName]);
    await tx.flush();
    await photoFiles.add(sourceUri, fileName);

    const takenAt = toInstant(clock.now());
    const photo = { journeyId, date, fileName, caption: old?.caption, takenAt };
    tx.put(page, [...photos.filter((other) => other !== old), photo]);
    if (old) tx.put(discardsDoc, [old.fileName]);
    else tx.delete(discardsDoc);
  }).finally(sweepFiles);
}

export function setCaption({ journeyId, date }: Photo, text: string): Promise<void> {
  return transact(async (tx) => {
    await existingJourney(tx, journeyId);
    const page = photosDoc(journeyId, monthOf(date));
    const caption = text.trim() || undefined;
    const photos = await tx.get(page);
    tx.put(
      page,
      photos.map((photo) => (photo.date === date ? { ...photo, caption } : photo)),
    );
  });
}

export function deletePhoto({ journeyId, date }: Photo): Promise<void> {
  return transact(async (tx) => {
    const page = photosDoc(journeyId, monthOf(date));
    const photos = await tx.get(page);
    const doomed = photos.find((photo) => photo.date === date);
    if (!doomed) return;
    await discardFiles(tx, [doomed.fileName]);
    tx.put(
      page,
      photos.filter((photo) => photo !== doomed),
    );
  }).finally(sweepFiles);
}
