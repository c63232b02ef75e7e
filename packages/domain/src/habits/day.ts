/** One date's habits, by id. A deleted habit survives only in the two counts. */
export interface Day {
  required: string[];
  /** May hold a habit that was switched off after its tick. */
  ticked: string[];
  goneDone: number;
  goneMissed: number;
}

export const EMPTY_DAY: Day = { required: [], ticked: [], goneDone: 0, goneMissed: 0 };

export type DayResult = 'complete' | 'partial' | 'missed' | 'none';

export interface DayStatus {
  done: number;
  required: number;
  result: DayResult;
}

export function doneOn(day: Day): string[] {
  return day.required.filter((id) => day.ticked.includes(id));
}

export function statusOf(day: Day): DayStatus {
  const done = doneOn(day).length + day.goneDone;
  const required = day.required.length + day.goneDone + day.goneMissed;
  return { done, required, result: resultOf(done, required) };
}

function resultOf(done: number, required: number): DayResult {
  if (required === 0) return 'none';
  if (done === required) return 'complete';
  return done > 0 ? 'partial' : 'missed';
}

/** The day as one habit saw it. */
export function narrowedTo(day: Day, habitId: string): Day {
  return {
    ...EMPTY_DAY,
    required: day.required.filter((id) => id === habitId),
    ticked: day.ticked,
  };
}

export function withoutHabit(day: Day, habitId: string): Day {
  const wasRequired = day.required.includes(habitId);
  const wasTicked = day.ticked.includes(habitId);
  if (!wasRequired && !wasTicked) return day;
  return {
    required: day.required.filter((id) => id !== habitId),
    ticked: day.ticked.filter((id) => id !== habitId),
    goneDone: day.goneDone + Number(wasRequired && wasTicked),
    goneMissed: day.goneMissed + Number(wasRequired && !wasTicked),
  };
}
