import {
  checklistOf,
  type DateKey,
  dayOfMonth,
  dayOn,
  monthOf,
  narrowedTo,
  statusOf,
} from '@nocontact/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { dayCell, MonthGrid } from '@/components/MonthGrid';
import { Tap } from '@/components/Tap';
import { format } from '@/services/locale';
import { type HabitState, useHistory } from '@/store/useLedger';
import { type Hue, space, tonesOf, useColors } from '@/theme';
import { CheckRow } from './CheckRow';
import { dayFills, describeDay } from './dayLooks';

interface HabitCalendarProps {
  state: HabitState;
  hue: Hue;
  /** Shows this habit alone. */
  habitId?: string;
}

const LEGEND = { complete: 'Complete', partial: 'Partial', missed: 'Missed' } as const;

export function HabitCalendar({ state, hue, habitId }: HabitCalendarProps): ReactElement {
  const colors = useColors();
  const tones = tonesOf(hue, colors);
  const fills = { ...dayFills(tones, colors), complete: tones.solid, none: 'transparent' };
  const { today } = state;
  const [month, setMonth] = useState(monthOf(today));
  const [picked, setPicked] = useState<DateKey>();
  const ledger = useHistory(state, [month]) ?? state.ledger;

  function dayAt(date: DateKey) {
    const day = dayOn(ledger, date, today);
    return habitId ? narrowedTo(day, habitId) : day;
  }

  function renderDay(date: DateKey) {
    const status = statusOf(dayAt(date));
    // Today can't have been missed yet.
    const open = date === today && status.result === 'missed';
    const ink = {
      complete: tones.onSolid,
      partial: colors.text,
      missed: colors.muted,
      none: colors.muted,
    };
    const rim = date === picked ? colors.text : date === today ? tones.solid : 'transparent';
    return (
      <Tap
        label={`${format.day(date)}: ${open ? 'nothing done yet' : describeDay(status)}`}
        chosen={date === picked}
        disabled={date > today}
        onPress={() => setPicked(date === picked ? undefined : date)}
        style={[
          dayCell,
          styles.day,
          { backgroundColor: fills[open ? 'none' : status.result], borderColor: rim },
        ]}
      >
        <AppText variant="caption" color={ink[status.result]} maxScale={1.4}>
          {dayOfMonth(date)}
        </AppText>
      </Tap>
    );
  }

  const items = picked ? checklistOf(ledger.book, dayAt(picked)) : [];
  return (
    <MonthGrid
      month={month}
      firstMonth={monthOf(ledger.book.calendar?.firstDate ?? today)}
      lastMonth={monthOf(today)}
      onMonth={(next) => {
        setMonth(next);
        setPicked(undefined);
      }}
      renderDay={renderDay}
    >
      {picked ? (
        <View aria-live="polite" style={[styles.detail, { borderColor: colors.line }]}>
          <AppText variant="strong">{format.day(picked)}</AppText>
          {items.length === 0 && <AppText tone="muted">Nothing was on the list.</AppText>}
          {items.map(({ habit, done }, index) => (
            <CheckRow key={habit?.id ?? index} title={habit?.title} done={done} hue={hue} />
          ))}
        </View>
      ) : (
        <View aria-hidden style={styles.legend}>
          {(['complete', 'partial', 'missed'] as const)
            .filter((result) => !habitId || result !== 'partial')
            .map((result) => (
              <View key={result} style={styles.key}>
                <View style={[styles.swatch, { backgroundColor: fills[result] }]} />
                <AppText variant="caption" tone="muted">
                  {LEGEND[result]}
                </AppText>
              </View>
            ))}
        </View>
      )}
    </MonthGrid>
  );
}

const styles = StyleSheet.create({
  day: { borderWidth: 2 },
  detail: {
    marginTop: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    marginTop: space.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
