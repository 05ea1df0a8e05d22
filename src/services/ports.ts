import type { PushMessage } from '@daylit/domain/push';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Billing } from './billingPort';

export type Unsubscribe = () => void;

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** An image on the device. */
export interface LocalImage {
  previewUri: string;
  /** Encodes an upright JPEG of at most `PHOTO_LIMITS.clientMaxDimension` pixels a side. */
  readBase64(): Promise<string>;
  /** Deletes the temporary file. */
  release(): Promise<void>;
}

export type CameraFacing = 'front' | 'back';

export interface ViewfinderHandle {
  capturePhoto(options: { flash: boolean }): Promise<LocalImage>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: CameraFacing;
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  onReady: (capabilities: { hasFlash: boolean }) => void;
  onError: (error: Error) => void;
}

export interface Camera {
  requestPermission(): Promise<PermissionResult>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Gallery {
  /** Resolves to an empty array when the picker is cancelled. */
  pickImages(maxCount: number): Promise<LocalImage[]>;
}

export type PositionResult =
  { status: 'located'; lat: number; lng: number } | { status: 'denied' | 'unavailable' };

export interface DeviceLocation {
  requestPermission(): Promise<PermissionResult>;
  /** Never prompts. Resolves to `unavailable` after `timeoutMs`. */
  getPosition(timeoutMs: number): Promise<PositionResult>;
}

export interface Haptics {
  playLight(): void;
  playSuccess(): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface GradientViewProps {
  colors: readonly string[];
  /** Stop positions from 0 to 1, one per colour. */
  locations?: readonly number[];
  direction: 'horizontal' | 'vertical';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Blurs what is drawn behind it. */
export interface BlurViewProps {
  radius: number;
  style?: StyleProp<ViewStyle>;
}

export interface Push {
  requestPermission(): Promise<PermissionResult>;
  /** Never prompts. Resolves to null while permission is not granted. */
  getToken(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface Notifications {
  displayMessage(message: PushMessage): Promise<void>;
  onPress(listener: (message: PushMessage) => void): Unsubscribe;
  /** The notification whose press cold-started the app, returned once. */
  getLaunchMessage(): Promise<PushMessage | null>;
  dismissAll(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** The sign-in ports resolve to null when the system sheet is cancelled. */
export interface AppleSignIn {
  requestCredential(): Promise<{
    idToken: string;
    rawNonce: string;
    authorizationCode: string;
  } | null>;
  /** Revokes the signed-in user's Apple token, as Apple requires on account deletion. */
  revokeToken(authorizationCode: string): Promise<void>;
}

export interface GoogleSignIn {
  requestCredential(): Promise<{ idToken: string } | null>;
}

/** WebAuthn options or a WebAuthn response in their JSON serialization. */
export type WebAuthnJson = Record<string, unknown>;

export interface Passkeys {
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getAssertion(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}

export interface FileSharing {
  shareFile(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
}

/** Everything that an entry point hands to the app. A null port's feature is unavailable. */
export interface AppPorts {
  firebase: FirebaseClient;
  appInfo: { version: string; supportEmail: string };
  camera: Camera;
  gallery: Gallery;
  location: DeviceLocation;
  haptics: Haptics;
  connectivity: Connectivity;
  notifications: Notifications;
  crashReporter: CrashReporter;
  fileSharing: FileSharing;
  GradientView: ComponentType<GradientViewProps>;
  BlurView: ComponentType<BlurViewProps>;
  appleSignIn: AppleSignIn | null;
  googleSignIn: GoogleSignIn | null;
  passkeys: Passkeys | null;
  billing: Billing | null;
  push: Push | null;
}
