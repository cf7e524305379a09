import { act, render, screen } from '@testing-library/react-native';
import { useImperativeHandle as mockUseImperativeHandle, type ReactElement, type Ref } from 'react';

import type { SlipScannerProps } from '@/platform/types';

import { SlipScanner } from './SlipScanner';
import { useIsInForeground } from './useIsInForeground';

interface MockCameraProps {
  ref: Ref<unknown>;
  outputs: [{ pixelFormat: string; onFrame(frame: object): void }];
  onStarted(): void;
}

const mockScanCodes = jest.fn();
const mockScanText = jest.fn();
const mockSetTorchMode = jest.fn();
const mockRenderCamera = jest.fn<null, [MockCameraProps]>(() => null);

jest.mock('./useIsInForeground');
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback: (text: string) => void, text: string) => callback(text),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScanner: () => ({ scanCodes: mockScanCodes }),
}));
jest.mock('react-native-vision-camera-ocr-plus', () => ({ useTextRecognition: () => ({ scanText: mockScanText }) }));
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  useFrameOutput: (options: object) => options,
  Camera(props: MockCameraProps) {
    mockUseImperativeHandle(props.ref, () => ({ controller: { setTorchMode: mockSetTorchMode } }));
    return mockRenderCamera(props);
  },
}));

const onScan = jest.fn();
const onError = jest.fn();
const frame = { dispose: jest.fn() };

function buildScanner(props: Partial<SlipScannerProps> = {}): ReactElement {
  return <SlipScanner isActive isTorchOn={false} onScan={onScan} onError={onError} {...props} />;
}

function getCameraProps(): MockCameraProps {
  return mockRenderCamera.mock.lastCall![0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useIsInForeground).mockReturnValue(true);
  mockScanCodes.mockReturnValue([]);
  mockScanText.mockReturnValue({ resultText: '' });
  mockSetTorchMode.mockResolvedValue(undefined);
});

test('reports the barcodes of a frame before its text', async () => {
  mockScanCodes.mockReturnValue([{ rawValue: '00193' }, { rawValue: undefined }]);
  mockScanText.mockReturnValue({ resultText: 'Vencimento' });
  await render(buildScanner());

  getCameraProps().outputs[0].onFrame(frame);

  expect(onScan.mock.calls).toEqual([['00193'], ['Vencimento']]);
});

test('reports nothing for an empty frame', async () => {
  await render(buildScanner());

  getCameraProps().outputs[0].onFrame(frame);

  expect(onScan).not.toHaveBeenCalled();
});

test('disposes of the frame when a reader throws', async () => {
  mockScanCodes.mockImplementation(() => {
    throw new Error('Unreadable frame');
  });
  await render(buildScanner());

  expect(() => getCameraProps().outputs[0].onFrame(frame)).toThrow('Unreadable frame');
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

test('requests RGB frames', async () => {
  await render(buildScanner());

  expect(getCameraProps().outputs[0].pixelFormat).toBe('rgb');
});

test.each([
  [false, true],
  [true, false],
])('mounts no camera with isActive %s and foreground %s', async (isActive, isInForeground) => {
  jest.mocked(useIsInForeground).mockReturnValue(isInForeground);

  await render(buildScanner({ isActive }));

  expect(mockRenderCamera).not.toHaveBeenCalled();
});

test('sets the torch only after the camera has started', async () => {
  await render(buildScanner({ isTorchOn: true }));
  expect(mockSetTorchMode).not.toHaveBeenCalled();

  await act(() => getCameraProps().onStarted());
  await screen.rerender(buildScanner({ isTorchOn: false }));

  expect(mockSetTorchMode.mock.calls).toEqual([['on'], ['off']]);
});

test('does not report a missing torch as a camera failure', async () => {
  mockSetTorchMode.mockRejectedValue(new Error('No flash unit'));
  await render(buildScanner({ isTorchOn: true }));

  await act(() => getCameraProps().onStarted());

  expect(mockSetTorchMode).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});
