import type { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraHandle {
  /** Resolves to a temporary file. Call it only after `onReady`. */
  take(): Promise<string>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  style?: StyleProp<ViewStyle>;
  onReady(): void;
  onUnavailable(): void;
}

/** Fills `ref` with a handle, and returns the ref to give the camera view. */
export function useCameraHandle(ref: Ref<CameraHandle>): RefObject<CameraView | null> {
  const view = useRef<CameraView>(null);
  useImperativeHandle(
    ref,
    () => ({
      async take() {
        const picture = await view.current?.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
        if (!picture) throw new Error('The camera is closed');
        return picture.uri;
      },
    }),
    [],
  );
  return view;
}
