/** `noPasscode`: the device has no screen lock, so no prompt was shown. */
export type AuthenticationOutcome = "authenticated" | "refused" | "noPasscode";

/** The device owner's face, fingerprint or passcode, checked by the system. */
export interface Biometrics {
  hasPasscode(): Promise<boolean>;
  /** The system's prompt makes the app inactive, or on Android sends it to the background. */
  authenticate(promptMessage: string): Promise<AuthenticationOutcome>;
}
