import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

import type {
  Camera,
  CameraPermission,
  DeviceAuthenticationMethod,
  DeviceAuthenticationResult,
  DeviceLanguage,
  DocumentCameraProps,
  HapticFeedback,
  PdfDocument,
  PickedFile,
  Platform,
  SecureStorage,
  SlipScannerProps,
} from '@/platform/types';

import { decodeBase64 } from '../../dev/app/platform/base64';
import { createMemoryFileSystem, getFileName, type MemoryFileSystem } from '../../dev/app/platform/memoryFileSystem';
import { createWebCryptoCipher } from '../../dev/app/platform/webCryptoCipher';

/** A JFIF header and end marker: enough for a check of the file signature. */
const JPEG_BYTES = decodeBase64('/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==');

/** Assign a field to change what the phone or its user does next. */
export interface TestPhoneState {
  language: DeviceLanguage;
  authenticationMethod: DeviceAuthenticationMethod;
  authenticationResult: DeviceAuthenticationResult;
  /** A request changes `undetermined` to `granted`. */
  cameraPermission: CameraPermission;
  clipboardText: string;
  /** Null cancels the picker. The content is a minimal JPEG, whatever `sizeBytes` says. */
  pickedFile: Omit<PickedFile, 'uri'> | null;
  /** The result of `camera.scanImage`. */
  imageTexts: string[];
}

export interface TestRecords {
  secureValues: Map<string, string>;
  authenticationPrompts: string[];
  hapticFeedbacks: HapticFeedback[];
  sharedTexts: string[];
  /** `text` is the content at the time of sharing, with its byte order mark. */
  sharedFiles: { fileName: string; mimeType: string; uti: string; text: string }[];
  sharedPdfs: PdfDocument[];
  settingsOpenCount: number;
  isScreenPrivacyEnabled: boolean;
  isSplashScreenHidden: boolean;
}

/** Render the app again with the same object to simulate a restart on the same phone. */
export interface TestPlatform extends Platform {
  state: TestPhoneState;
  records: TestRecords;
  listFileUris(): string[];
  /** Updates React state: call it inside `act`. */
  setOnline(isOnline: boolean): void;
  /** Reports `text` through the active `SlipScanner`: call it inside `act`. */
  scanText(text: string): void;
}

function createMemorySecureStorage(values: Map<string, string>): SecureStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createTestNetwork(): Pick<TestPlatform, 'network' | 'setOnline'> {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;

  return {
    network: {
      subscribe(listener) {
        listeners.add(listener);
        listener(isCurrentlyOnline);
        return () => void listeners.delete(listener);
      },
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function writeJpegFile(fileSystem: MemoryFileSystem, bytes = JPEG_BYTES): string {
  const uri = `file:///cache/${crypto.randomUUID()}.jpg`;
  fileSystem.writeBytes(uri, bytes);
  return uri;
}

function createTestCamera(
  state: TestPhoneState,
  records: TestRecords,
  fileSystem: MemoryFileSystem,
): Pick<TestPlatform, 'camera' | 'scanText'> {
  const scanListeners = new Set<(text: string) => void>();

  function DocumentCamera({ ref }: DocumentCameraProps): ReactElement {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => writeJpegFile(fileSystem) }));
    return <View testID="document-camera" />;
  }

  function SlipScanner({ isActive, isTorchOn, onScan }: SlipScannerProps): ReactElement {
    useEffect(() => {
      if (isActive) {
        scanListeners.add(onScan);
      }
      return () => void scanListeners.delete(onScan);
    }, [isActive, onScan]);
    return <View testID="slip-scanner">{isTorchOn && <View testID="torch" />}</View>;
  }

  const camera: Camera = {
    getPermission: async () => state.cameraPermission,
    async requestPermission() {
      if (state.cameraPermission === 'undetermined') {
        state.cameraPermission = 'granted';
      }
      return state.cameraPermission;
    },
    async openSettings() {
      records.settingsOpenCount += 1;
    },
    DocumentCamera,
    SlipScanner,
    scanImage: async () => state.imageTexts,
  };

  function scanText(text: string): void {
    if (scanListeners.size === 0) {
      throw new Error('scanText requires a mounted SlipScanner with isActive set to true');
    }
    scanListeners.forEach((listener) => listener(text));
  }

  return { camera, scanText };
}

/** In-memory adapters for tests of the whole app. The default language is English. */
export function createTestPlatform(initialState: Partial<TestPhoneState> = {}): TestPlatform {
  const state: TestPhoneState = {
    language: 'en',
    authenticationMethod: 'biometrics',
    authenticationResult: 'confirmed',
    cameraPermission: 'undetermined',
    clipboardText: '',
    pickedFile: null,
    imageTexts: [],
    ...initialState,
  };
  const records: TestRecords = {
    secureValues: new Map(),
    authenticationPrompts: [],
    hapticFeedbacks: [],
    sharedTexts: [],
    sharedFiles: [],
    sharedPdfs: [],
    settingsOpenCount: 0,
    isScreenPrivacyEnabled: false,
    isSplashScreenHidden: false,
  };
  const fileSystem = createMemoryFileSystem();
  const secureStorage = createMemorySecureStorage(records.secureValues);

  async function pickFile(): Promise<PickedFile | null> {
    return state.pickedFile && { ...state.pickedFile, uri: writeJpegFile(fileSystem) };
  }

  return {
    state,
    records,
    listFileUris: fileSystem.listUris,
    ...createTestNetwork(),
    ...createTestCamera(state, records, fileSystem),
    secureStorage,
    cipher: createWebCryptoCipher(secureStorage),
    random: { createUuid: () => crypto.randomUUID() },
    deviceAuthentication: {
      getMethod: async () => state.authenticationMethod,
      async authenticate({ message }) {
        records.authenticationPrompts.push(message);
        return state.authenticationResult;
      },
    },
    localization: { getLanguage: () => state.language },
    clipboard: {
      async copyText(text) {
        state.clipboardText = text;
      },
      pasteText: async () => state.clipboardText,
    },
    haptics: { playFeedback: (feedback) => void records.hapticFeedbacks.push(feedback) },
    sharing: {
      shareText: async (text) => void records.sharedTexts.push(text),
      async shareFile({ uri, mimeType, uti }) {
        const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(fileSystem.readBytes(uri));
        records.sharedFiles.push({ fileName: getFileName(uri), mimeType, uti, text });
      },
      sharePdf: async (document) => void records.sharedPdfs.push(document),
    },
    files: fileSystem.files,
    documentPicker: { pickDocument: pickFile, pickImage: pickFile },
    images: { resizeToJpeg: async (uri) => writeJpegFile(fileSystem, fileSystem.readBytes(uri)) },
    screenPrivacy: {
      async enable() {
        records.isScreenPrivacyEnabled = true;
      },
    },
    splashScreen: {
      hide() {
        records.isSplashScreenHidden = true;
      },
    },
  };
}
