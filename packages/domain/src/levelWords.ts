import { type Level, nextMilestone } from './levels';
import { counted } from './text';

interface LevelWords {
  /** What the level stands for, on the path. */
  meaning: string;
  /** Said once, on reaching it. */
  greeting: string;
  /** Offered on a share card. None hints at who, or at what kind of relationship. */
  captions: readonly [string, string, string];
}

const WORDS: Record<Level['days'], LevelWords> = {
  0: {
    meaning: 'You decided, and that is where it starts.',
    greeting: 'All you need to get through is today.',
    captions: ['Today I begin.', 'One hour at a time.', 'Starting is the brave part.'],
  },
  1: {
    meaning: 'One whole day, all the way round the clock.',
    greeting: 'A whole day. That was the steepest part of the hill, and you climbed it.',
    captions: ['The hardest step is behind me.', 'One day, all mine.', 'Small start. Real start.'],
  },
  3: {
    meaning: 'The pull is strong, and you stay put.',
    greeting: 'You have felt the pull and stayed where you are. That took strength.',
    captions: ['Holding steady.', 'I can feel it and still stay put.', 'Urges pass. I stay.'],
  },
  7: {
    meaning: 'A week of quiet, with room for your own voice.',
    greeting: 'You have now lived every day of the week without reaching out.',
    captions: [
      'The quiet is starting to feel like peace.',
      'My silence is mine.',
      'Quietly healing.',
    ],
  },
  14: {
    meaning: 'The fog thins and you see things as they really are.',
    greeting: 'Two weeks. Be gentle with yourself as things come into focus.',
    captions: ['Seeing things as they are.', 'The fog is lifting.', 'Clearer every morning.'],
  },
  30: {
    meaning: 'A month in which your days belong to you.',
    greeting: 'A month of choosing yourself, on the easy days and the other ones.',
    captions: ['Choosing myself, one day at a time.', 'My days are my own.', 'Lighter than I was.'],
  },
  60: {
    meaning: 'Far enough to look back and stay standing.',
    greeting: 'Two months. Look how far away the first night is.',
    captions: ['Further than I thought I could go.', 'Space to breathe.', 'Still walking.'],
  },
  90: {
    meaning: 'A whole season of keeping your word to yourself.',
    greeting: 'You made yourself a promise and kept it for a whole season.',
    captions: ['I kept my promise to myself.', 'Head up.', 'I know my worth.'],
  },
  180: {
    meaning: 'Half a year, with more ahead than behind.',
    greeting: 'Half a year. What lies ahead is yours to fill.',
    captions: ['Looking ahead now.', 'So much sky.', 'The best part is still ahead.'],
  },
  365: {
    meaning: 'Every date on the calendar, lived through.',
    greeting: 'Every birthday, holiday and ordinary Tuesday. You came through them all.',
    captions: ['I came back to myself.', 'Whole, and here.', 'Every season, and still standing.'],
  },
};

export function wordsFor(level: Level): LevelWords {
  return WORDS[level.days];
}

export function nextLevelLine(days: number): string {
  const next = nextMilestone(days);
  return next ? `${next.name}, ${counted(next.days - days, 'day')} left` : 'Every level is reached';
}
