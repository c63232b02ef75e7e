import { Platform } from 'react-native';
import { system } from './system';

/** `permission` is what the system holds now, and `answer` what the user will tap when asked. */
export const neverAsked = () => ({ permission: 'undetermined', answer: 'granted', prompts: 0 });

export async function getPermission({ permission: status }) {
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

export async function requestPermission(device) {
  if (device.permission === 'undetermined') {
    device.prompts += 1;
    system.setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
    device.permission = await device.answer;
    system.setAppState('active');
  }
  return getPermission(device);
}
