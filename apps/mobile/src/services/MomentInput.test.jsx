import { render } from '@testing-library/react-native';
import { datePicker } from '../../test/devices';
import { MomentInput } from './MomentInput';

const at = (local) => new Date(local).getTime();
const VALUE = at('2024-07-10T22:15:42.500');

function show(mode) {
  const onChange = jest.fn();
  const look = { colors: { text: 'black', fill: 'white', accent: 'teal' }, scheme: 'light' };
  render(
    <MomentInput
      {...look}
      mode={mode}
      label="Start"
      value={VALUE}
      display=""
      onChange={onChange}
    />,
  );
  return onChange;
}

test.each([
  ['date', '2031-01-02T22:15:00'],
  ['time', '2024-07-10T08:30:00'],
])('the %s changes alone, on a whole minute', (mode, expected) => {
  const onChange = show(mode);
  datePicker.pick('Start', at('2031-01-02T08:30'));
  expect(onChange.mock.calls).toEqual([[at(expected)]]);
});

test.each(['date', 'time'])('picking the same %s changes nothing', (mode) => {
  const onChange = show(mode);
  expect(datePicker.shown('Start')).toBe(VALUE);
  datePicker.pick('Start', VALUE);
  expect(onChange).not.toHaveBeenCalled();
});
