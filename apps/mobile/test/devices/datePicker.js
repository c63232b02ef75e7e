import { fireEvent, screen, act } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

let dialog;

function open(label) {
  const control = screen.getByLabelText(label);
  if (Platform.OS === 'ios') return control.props;
  dialog = undefined;
  fireEvent.press(control);
  return dialog;
}

export const datePicker = {
  /** Picks the local date or time of `instant`, whichever the control with this label edits. */
  pick(label, instant) {
    const { mode, value, onValueChange } = open(label);
    const [date, time] = mode === 'date' ? [new Date(instant), value] : [value, new Date(instant)];
    const picked = new Date(date);
    // Android's dialogs zero the seconds; iOS can hand back the old ones.
    picked.setHours(
      time.getHours(),
      time.getMinutes(),
      Platform.OS === 'ios' ? value.getSeconds() : 0,
      0,
    );
    act(() => onValueChange({ nativeEvent: { timestamp: picked.getTime() } }, picked));
  },

  /** The instant that the picker with this label opens on. */
  shown: (label) => open(label).value.getTime(),

  reset() {
    dialog = undefined;
  },
};

export const library = {
  __esModule: true,
  default: (props) => <View accessible {...props} />,
  DateTimePickerAndroid: {
    open(options) {
      dialog = options;
    },
  },
};
