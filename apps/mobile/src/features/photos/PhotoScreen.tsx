import { isDateKey, LIMITS, overLimit, type Photo } from '@nocontact/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { Field } from '@/components/Field';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { goBack, paths } from '@/components/navigation';
import { NotFound } from '@/components/NotFound';
import { Row, RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { format } from '@/services/locale';
import { PhotoImage } from '@/services/PhotoImage';
import { deletePhoto, setCaption, usePhoto } from '@/store/photos';
import { saved } from '@/store/toast';
import { radius, useColors } from '@/theme';

export function PhotoScreen({ journey }: JourneyProps): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const photo = usePhoto(journey.id, date);
  if (photo === undefined) return <Screen />;
  if (photo) return <PhotoDetails journey={journey} photo={photo} />;
  return (
    <NotFound
      thing="photo"
      message={isDateKey(date) ? `There is no photo for ${format.day(date)}.` : undefined}
      parent={paths.photos(journey.id)}
      parentName="your photos"
    />
  );
}

function PhotoDetails({ journey, photo }: JourneyProps & { photo: Photo }) {
  const { sunken } = useColors();
  const parent = paths.photos(journey.id);
  const [text, setText] = useState(photo.caption ?? '');
  const [deleting, setDeleting] = useState(false);
  const unsaved = text.trim() !== (photo.caption ?? '');
  const tooLong = overLimit(text, LIMITS.photoCaption) !== undefined;
  const save = async () => !tooLong && saved(setCaption(photo, text));
  const guard = useLeaveGuard({ active: unsaved, message: "The new caption isn't saved.", save });

  return (
    <>
      <JourneyScreen
        journey={journey}
        title="Photo"
        parent={parent}
        footer={unsaved && <Button label="Save" disabled={tooLong} onPress={() => void save()} />}
      >
        <AppText heading={2} variant="strong" centered>
          {format.day(photo.date)}
        </AppText>
        <View style={[styles.frame, { backgroundColor: sunken }]}>
          <PhotoImage
            fileName={photo.fileName}
            alt={photo.caption ?? 'Your photo of the day'}
            fit="contain"
          />
        </View>
        <Field
          label="Caption"
          optional
          multiline
          placeholder="What were you doing instead?"
          limit={LIMITS.photoCaption}
          value={text}
          onChangeText={setText}
        />
        <RowGroup>
          <Row
            icon="camera-reverse-outline"
            title="Replace"
            onPress={() => router.push(paths.retake(journey.id, photo.date))}
          />
          <Row danger icon="trash-outline" title="Delete" onPress={() => setDeleting(true)} />
        </RowGroup>
      </JourneyScreen>
      <Confirm
        open={deleting}
        danger
        title="Delete this photo?"
        message="The photo and its caption are erased from the app. This can't be undone."
        confirmLabel="Delete"
        onConfirm={() => {
          guard.release();
          goBack(parent);
          void saved(deletePhoto(photo));
        }}
        onClose={() => setDeleting(false)}
      />
      {guard.question}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' },
});
