import { type DateKey, monthGrid, type MonthKey, recentWeeks, shiftMonth } from '@nocontact/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { format } from '@/services/locale';
import { firstWeekday } from '@/services/calendar';
import { size, space } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Card } from './Card';

interface MonthGridProps {
  month: MonthKey;
  firstMonth?: MonthKey;
  lastMonth?: MonthKey;
  onMonth(month: MonthKey): void;
  renderDay(date: DateKey): ReactNode;
  children?: ReactNode;
}

export function MonthGrid({
  month,
  firstMonth,
  lastMonth,
  onMonth,
  renderDay,
  children,
}: MonthGridProps): ReactElement {
  const weekStart = firstWeekday();
  const [wholeWeek = []] = recentWeeks(`${month}-15`, 2, weekStart);
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <IconButton
          label="Previous month"
          repeatable
          icon="chevron-back"
          disabled={firstMonth !== undefined && month <= firstMonth}
          onPress={() => onMonth(shiftMonth(month, -1))}
        />
        <AppText heading={2} variant="strong" centered aria-live="polite" style={styles.grow}>
          {format.month(month)}
        </AppText>
        <IconButton
          label="Next month"
          repeatable
          icon="chevron-forward"
          disabled={lastMonth !== undefined && month >= lastMonth}
          onPress={() => onMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {wholeWeek.map((date) => (
          <AppText key={date} variant="caption" tone="muted" centered style={styles.grow}>
            {date && format.weekdayLetter(date)}
          </AppText>
        ))}
      </View>
      {monthGrid(month, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, place) => (
            <View key={date ?? place} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: 3 },
  head: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  week: { flexDirection: 'row', gap: 3 },
  cell: { flex: 1, minHeight: size.target },
});

/** For whatever fills a day's cell. */
export const dayCell: ViewStyle = {
  flexGrow: 1,
  minWidth: 32,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 12,
  overflow: 'hidden',
};
