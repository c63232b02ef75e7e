import type { DayResult } from '@nocontact/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A column for each week; null for a day that has not come. */
export type HeatWeeks = (DayResult | null)[][];

interface HeatMapProps {
  weeks: HeatWeeks;
  fills: Record<DayResult, string>;
  gap: number;
  cellRadius: number;
}

export function HeatMap({ weeks, fills, gap, cellRadius }: HeatMapProps): ReactElement {
  return (
    <View style={[styles.map, { gap }]}>
      {weeks.map((week, column) => (
        <View key={column} style={[styles.week, { gap }]}>
          {week.map((result, row) => (
            <View
              key={row}
              style={[
                styles.cell,
                { borderRadius: cellRadius, backgroundColor: fills[result ?? 'none'] },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexDirection: 'row', alignSelf: 'stretch' },
  week: { flex: 1 },
  cell: { aspectRatio: 1 },
});
