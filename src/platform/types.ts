import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** String storage in the Keychain or Keystore. Accepts any key and any value length; usable as Firebase persistence. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** AES-256-GCM with a key that is created on first use and kept in secure storage. */
export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  /** Rejects if `ciphertext` is corrupt or was encrypted with a deleted key. */
  decrypt(ciphertext: string): Promise<string>;
  deleteKey(): Promise<void>;
}

export interface Random {
  createUuid(): string;
}

export type DeviceAuthenticationMethod = 'biometrics' | 'passcode' | 'none';
export type DeviceAuthenticationResult = 'confirmed' | 'canceled' | 'failed';

export interface DeviceAuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

export interface DeviceAuthentication {
  getMethod(): Promise<DeviceAuthenticationMethod>;
  authenticate(prompt: DeviceAuthenticationPrompt): Promise<DeviceAuthenticationResult>;
}

export interface Network {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type DeviceLanguage = 'pt-BR' | 'en';

export interface Localization {
  getLanguage(): DeviceLanguage;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
  /** Resolves to an empty string if the clipboard holds no text or the user denies access. */
  pasteText(): Promise<string>;
}

export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface SharedFile {
  uri: string;
  /** Read by Android, for example `text/csv`. */
  mimeType: string;
  /** Read by iOS, which appends the type's extension if it differs. Use `public.data` for an unregistered format. */
  uti: string;
}

export interface PdfDocument {
  html: string;
  /** Includes the `.pdf` extension. */
  fileName: string;
}

/** Each method opens the share sheet and resolves whether or not the user chooses a target. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
}

export interface Files {
  /** Creates an empty file in the export directory, replacing one with the same name, and returns its URI. */
  createExportFile(fileName: string): Promise<string>;
  /** Appends UTF-8 without reading the file. */
  appendText(uri: string, text: string): Promise<void>;
  /**
   * Deletes every export and shared PDF. An Android share target may read a file after the share sheet closes, so call
   * this at app start, at sign-out and before the next export, and not directly after sharing.
   */
  clearExportDirectory(): Promise<void>;
  /** Rejects if the file does not exist; the operating system may evict cache files at any time. */
  readBase64(uri: string): Promise<string>;
  /** Resolves to null if the file does not exist. */
  getSizeBytes(uri: string): Promise<number | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
}

/** A copy in the app's cache, which the caller deletes. */
export interface PickedFile {
  uri: string;
  name: string;
  /** As reported by the file's provider, which may ignore the picker's filter. */
  mimeType: string;
  sizeBytes: number;
}

/** Each method resolves to null if the user cancels. */
export interface DocumentPicker {
  /** Offers JPEG, PNG, HEIC and PDF files. */
  pickDocument(): Promise<PickedFile | null>;
  /** Offers JPEG, PNG and HEIC files. */
  pickImage(): Promise<PickedFile | null>;
}

export interface Images {
  /** Writes a new cache file whose longer side is at most `maxSidePx` and returns its URI. Keeps the source file. */
  resizeToJpeg(uri: string, maxSidePx: number): Promise<string>;
}

/** `undetermined`: a request shows the system prompt. `denied`: offer the phone's settings. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

interface CameraViewProps {
  /** Pass the screen's focus state. The camera also stops while the app is in the background. */
  isActive: boolean;
  /** Called if the phone has no back camera or the camera session fails. */
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface DocumentCameraHandle {
  /** Writes a JPEG to the cache, which the caller deletes, and returns its URI. */
  capturePhoto(): Promise<string>;
}

export interface DocumentCameraProps extends CameraViewProps {
  ref: Ref<DocumentCameraHandle>;
}

export interface SlipScannerProps extends CameraViewProps {
  isTorchOn: boolean;
  /** Called repeatedly, with the digits of each ITF barcode and with all the text recognized in a frame. */
  onScan(text: string): void;
}

/** The components render only the viewfinder and need `granted` permission; the screen draws guides and controls. */
export interface Camera {
  getPermission(): Promise<CameraPermission>;
  /** Resolves to `granted` or `denied`. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  DocumentCamera: ComponentType<DocumentCameraProps>;
  SlipScanner: ComponentType<SlipScannerProps>;
  /** Resolves to the digits of each ITF barcode in the image, followed by its recognized text, if any. */
  scanImage(uri: string): Promise<string[]>;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher until the process ends. */
  enable(): Promise<void>;
}

export interface SplashScreen {
  /** The splash screen stays visible from the creation of the platform until this call. */
  hide(): void;
}

/** Everything that the app needs from the phone. The entry point creates it and passes it to `<App>`. */
export interface Platform {
  secureStorage: SecureStorage;
  cipher: Cipher;
  random: Random;
  deviceAuthentication: DeviceAuthentication;
  network: Network;
  localization: Localization;
  clipboard: Clipboard;
  haptics: Haptics;
  sharing: Sharing;
  files: Files;
  documentPicker: DocumentPicker;
  images: Images;
  camera: Camera;
  screenPrivacy: ScreenPrivacy;
  splashScreen: SplashScreen;
}
