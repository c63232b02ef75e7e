import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { useCameraHandle, type CameraProps } from './cameraHandle';

export { useCameraAccess } from './cameraAccess';
export type { CameraHandle } from './cameraHandle';

export function Camera({ ref, facing, style, onReady, onUnavailable }: CameraProps): ReactElement {
  return (
    <CameraView
      ref={useCameraHandle(ref)}
      facing={facing}
      style={style}
      onCameraReady={onReady}
      onMountError={() => onUnavailable()}
    />
  );
}
