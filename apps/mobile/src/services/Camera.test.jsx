import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { camera, files, system } from '../../test/devices';
import { Camera, useCameraAccess } from './Camera';

test('access is asked for once, and then follows Settings', async () => {
  camera.answer = 'denied';
  const { result } = renderHook(useCameraAccess);
  expect(result.current).toBe('asking');
  await waitFor(() => expect(result.current).toBe('denied'));

  camera.permission = 'granted';
  await act(async () => system.setAppState('active'));
  expect(result.current).toBe('granted');
  expect(camera.prompts).toBe(1);
});

async function open() {
  camera.permission = 'granted';
  const props = { ref: createRef(), onReady: jest.fn(), onUnavailable: jest.fn() };
  render(<Camera facing="back" {...props} />);
  await act(async () => {});
  return props;
}

test('a ready camera takes a picture', async () => {
  const { ref, onReady } = await open();
  expect(onReady).toHaveBeenCalled();
  expect(files.read(await ref.current.take())).toBe(camera.scene);
});

test("a camera that won't start says so", async () => {
  camera.works = false;
  const { onReady, onUnavailable } = await open();
  expect(onUnavailable).toHaveBeenCalled();
  expect(onReady).not.toHaveBeenCalled();
});
