import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { EmptyState } from '@/components/EmptyState';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { goBack, paths } from '@/components/navigation';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { Camera, type CameraHandle, useCameraAccess } from '@/services/Camera';
import { pickPhoto } from '@/services/gallery';
import { openSystemSettings } from '@/services/systemSettings';
import { useToday } from '@/services/useClock';
import { usePhoto } from '@/store/photos';
import { NIGHT, radius } from '@/theme';
import { usePhotoIntake } from './usePhotoIntake';

/** Takes today's photo, or replaces the one of the date in the path. */
export function CameraScreen({ journey }: JourneyProps): ReactElement {
  const today = useToday();
  const { date = today } = useLocalSearchParams<{ date?: string }>();
  const photo = usePhoto(journey.id, date);
  if (photo === undefined) return <Screen />;
  if (date === today || photo) return <Viewfinder journey={journey} date={date} />;
  return <NotFound thing="photo" parent={paths.photos(journey.id)} parentName="your photos" />;
}

function Viewfinder({ journey, date }: JourneyProps & { date: string }) {
  const parent = paths.photos(journey.id);
  const access = useCameraAccess();
  const camera = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [device, setDevice] = useState<'starting' | 'ready' | 'missing'>('starting');
  const intake = usePhotoIntake(journey.id, date, () => goBack(parent));
  const usable = access !== 'denied' && device !== 'missing';

  const footer = (
    <>
      {usable && (
        <Button
          label="Take photo"
          icon="camera-outline"
          disabled={device !== 'ready'}
          busy={intake.busy}
          onPress={() => intake.receive(async () => camera.current?.take() ?? null)}
        />
      )}
      <Button
        label="Choose from gallery"
        kind={usable ? 'plain' : 'main'}
        icon="images-outline"
        busy={intake.busy && !usable}
        onPress={() => intake.receive(pickPhoto)}
      />
    </>
  );
  const flip = () => setFacing(facing === 'back' ? 'front' : 'back');

  return (
    <>
      <JourneyScreen
        journey={journey}
        title="Camera"
        parent={parent}
        action={
          usable && (
            <IconButton label="Switch camera" icon="camera-reverse-outline" onPress={flip} />
          )
        }
        footer={footer}
        reading
      >
        {usable ? (
          <View style={styles.finder}>
            {access === 'granted' && (
              <Camera
                ref={camera}
                facing={facing}
                style={StyleSheet.absoluteFill}
                onReady={() => setDevice('ready')}
                onUnavailable={() => setDevice('missing')}
              />
            )}
          </View>
        ) : (
          <EmptyState
            icon="camera-outline"
            title={
              access === 'denied' ? 'The camera is off in Settings' : "The camera isn't available"
            }
            message="You can choose a photo from your gallery instead."
          >
            {access === 'denied' && openSystemSettings && (
              <Button label="Open Settings" kind="soft" onPress={openSystemSettings} />
            )}
          </EmptyState>
        )}
      </JourneyScreen>
      <Confirm
        open={intake.asking}
        title="Replace this day's photo?"
        message="Each day keeps one photo, so the old one is erased. Its caption stays."
        confirmLabel="Replace"
        onConfirm={intake.replace}
        onClose={intake.keepOld}
      />
    </>
  );
}

const styles = StyleSheet.create({
  finder: {
    flexGrow: 1,
    minHeight: 200,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: NIGHT,
  },
});
