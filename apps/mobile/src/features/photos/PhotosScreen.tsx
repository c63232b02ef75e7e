import { type DateKey, dayOfMonth, monthOf, shiftDate } from '@nocontact/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { dayCell, MonthGrid } from '@/components/MonthGrid';
import { paths } from '@/components/navigation';
import { Tap } from '@/components/Tap';
import { format } from '@/services/locale';
import { PhotoImage } from '@/services/PhotoImage';
import { useToday } from '@/services/useClock';
import { usePhotos } from '@/store/photos';
import { NIGHT, radius, useColors, WHITE, withAlpha } from '@/theme';

export function PhotosScreen({ journey }: JourneyProps): ReactElement {
  const { sunken, tint } = useColors();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const photos = usePhotos(journey.id, month) ?? [];

  function renderDay(date: DateKey) {
    const photo = photos.find((candidate) => candidate.date === date);
    const number = (color?: string) => (
      <AppText variant="caption" tone="muted" color={color} maxScale={1.4}>
        {dayOfMonth(date)}
      </AppText>
    );
    const ground = [dayCell, styles.day, date <= today && { backgroundColor: sunken }];
    if (!photo && date === today) {
      return (
        <Tap
          label={`Add a photo, ${format.day(date)}`}
          onPress={takeToday}
          style={[ground, { borderWidth: 2, borderColor: tint }]}
        >
          {number()}
        </Tap>
      );
    }
    if (!photo) return <View style={ground}>{number()}</View>;
    return (
      <Tap
        label={`Photo, ${format.day(date)}`}
        onPress={() => router.push(paths.photo(journey.id, date))}
        style={ground}
      >
        <PhotoImage fileName={photo.fileName} fit="cover" />
        <View style={styles.badge}>{number(WHITE)}</View>
      </Tap>
    );
  }

  function takeToday() {
    setMonth(monthOf(today));
    router.push(paths.camera(journey.id));
  }

  return (
    <JourneyScreen
      journey={journey}
      title="Photos"
      footer={<Button label="Take today's photo" icon="camera-outline" onPress={takeToday} />}
    >
      {/* After a flight west, the latest photo can be dated tomorrow. */}
      <MonthGrid
        month={month}
        lastMonth={monthOf(shiftDate(today, 1))}
        onMonth={setMonth}
        renderDay={renderDay}
      />
      <AppText variant="note" tone="muted" centered>
        {photos.length > 0
          ? 'Tap a photo to see it or to give it a caption.'
          : 'One photo a day of what you did instead of reaching out.'}
      </AppText>
    </JourneyScreen>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: 50, borderRadius: 10 },
  badge: {
    position: 'absolute',
    left: 2,
    bottom: 2,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: withAlpha(NIGHT, 0.7),
  },
});
