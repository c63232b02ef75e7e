import { fireEvent } from 'expo-router/testing-library';
import { datePicker, system } from '../devices';
import {
  button,
  DAY,
  launch,
  launchJourney,
  NOW,
  press,
  screen,
  setAppState,
  type,
  wait,
} from './support/app';

const counter = () => screen.getByTestId('counter', { includeHiddenElements: true });

test('checks 1 and 3: onboarding, a refused future start, then a ticking counter', async () => {
  await launch();
  await press('Next', 'Next', 'Start a journey');
  await type('Label', 'Sam');
  datePicker.pick('Start date', NOW + 2 * DAY);
  await wait();
  expect(screen.getByText("Start can't be in the future")).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();

  datePicker.pick('Start date', NOW);
  await press('Save');
  expect(counter()).toHaveTextContent('0d 0h 0m 1s');
  await wait(2000);
  expect(counter()).toHaveTextContent('0d 0h 0m 3s');
});

test('the counter ticks on the second, rests in the background and is right on return', async () => {
  await launchJourney({ startAt: new Date(NOW - 300).toISOString() });
  await wait(699);
  expect(counter()).toHaveTextContent('0d 0h 0m 0s');
  await wait(1);
  expect(counter()).toHaveTextContent('0d 0h 0m 1s');

  await setAppState('background');
  await wait(5000);
  expect(counter()).toHaveTextContent('0d 0h 0m 1s');
  jest.setSystemTime(NOW + 8 * DAY);
  await setAppState('active');
  expect(counter()).toHaveTextContent('8d 0h 0m 0s');
  await press('Continue');
  expect(screen.getByTestId('next-level')).toHaveTextContent('The Clarity, 6 days left');
});

test("S5: today follows the system's zone, although Date keeps the old one", async () => {
  await launchJourney({}, (seed, journey) => seed.habits(journey, ['Walk'], { days: 2 }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Walk' }));
  await wait();
  expect(screen.getByTestId('streak')).toHaveTextContent('3-day streak');
  system.timeZone = 'Pacific/Kiritimati';
  await wait(1000);
  expect(screen.getByRole('checkbox', { name: 'Walk' })).not.toBeChecked();
  expect(screen.getByTestId('streak')).toHaveTextContent('3-day streak');
});

test('a zone name that Intl rejects does not stop the app', async () => {
  await launchJourney({}, (seed, journey) => seed.habits(journey, ['Walk']));
  system.timeZone = 'GMT+05:30 (custom)';
  await wait(1000);
  expect(screen.getByRole('checkbox', { name: 'Walk' })).toBeOnTheScreen();
});

test("S6: a screen reader's actions reorder habits", async () => {
  await launchJourney({}, (seed, journey) => seed.habits(journey, ['Walk', 'Read']));
  await press('Habits');
  fireEvent(button('Reorder Read'), 'accessibilityAction', { nativeEvent: { actionName: 'up' } });
  await press('Back');
  const [first, second] = screen.getAllByRole('checkbox');
  expect(first).toHaveAccessibleName('Read');
  expect(second).toHaveAccessibleName('Walk');
});

test('check 12: a reset returns the counter to zero', async () => {
  await launchJourney({ days: 15 });
  await press('Reset start', 'Reset');
  expect(counter()).toHaveTextContent('0d 0h 0m 0s');
  expect(screen.getByTestId('level')).toHaveTextContent('Day 0');
});

test('a quick second tap in the same place does not confirm a reset', async () => {
  await launchJourney({ days: 15 });
  async function tap(name, timestamp) {
    fireEvent.press(button(name), { nativeEvent: { timestamp, pageX: 200, pageY: 700 } });
    await wait();
  }
  await tap('Reset start', 1000);
  await tap('Reset', 1250);
  expect(counter()).toHaveTextContent(/^15d/);
  await tap('Reset', 2500);
  expect(counter()).toHaveTextContent(/^0d/);
});
