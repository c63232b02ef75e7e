import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { useCameraHandle, type CameraProps } from './cameraHandle';

export { useCameraAccess } from './cameraAccess';
export type { CameraHandle } from './cameraHandle';

export function Camera({ ref, facing, style, onReady, onUnavailable }: CameraProps): ReactElement {
  return (
    // The library's own ready event comes before there is a frame to take, and after a failure.
    <div style={{ display: 'contents' }} onCanPlayThroughCapture={() => onReady()}>
      <CameraView
        ref={useCameraHandle(ref)}
        facing={facing}
        style={style}
        onMountError={() => onUnavailable()}
      />
    </div>
  );
}
