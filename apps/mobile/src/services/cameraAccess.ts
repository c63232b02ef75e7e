import { Camera, type PermissionResponse } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type CameraAccess = 'asking' | 'granted' | 'denied';

/** Asks once, then follows what the user changes in Settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    const adopt = ({ granted }: PermissionResponse) => setAccess(granted ? 'granted' : 'denied');
    Camera.requestCameraPermissionsAsync().then(adopt, () => setAccess('denied'));

    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      Camera.getCameraPermissionsAsync().then(
        // Some browsers report "undetermined" whatever the user answered.
        (permission) => permission.status !== 'undetermined' && adopt(permission),
        () => {},
      );
    });
    return () => subscription.remove();
  }, []);

  return access;
}
