import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { DocumentCameraHandle } from '@/platform/types';

import { DocumentCamera } from './DocumentCamera';
import { useIsInForeground } from './useIsInForeground';

jest.mock('./useIsInForeground');
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: ({ containerFormat }: { containerFormat: string }) => ({
    capturePhotoToFile: async () => ({ filePath: `/tmp/photo.${containerFormat}` }),
  }),
}));

test('returns the path of a captured JPEG as a file URI', async () => {
  const ref = createRef<DocumentCameraHandle>();
  await render(<DocumentCamera ref={ref} isActive onError={jest.fn()} />);

  expect(await ref.current?.capturePhoto()).toBe('file:///tmp/photo.jpeg');
});

test.each([
  [true, true, true],
  [false, true, false],
  [true, false, false],
])('with isActive %s and foreground %s, running is %s', async (isActive, isInForeground, expectedIsRunning) => {
  jest.mocked(useIsInForeground).mockReturnValue(isInForeground);

  await render(<DocumentCamera ref={null} isActive={isActive} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('isActive', expectedIsRunning);
});

test('reports a camera failure', async () => {
  const onError = jest.fn();
  await render(<DocumentCamera ref={null} isActive onError={onError} />);

  await fireEvent(screen.root!, 'error', new Error('No back camera'));

  expect(onError).toHaveBeenCalledWith(new Error('No back camera'));
});
