export interface ScreenPrivacy {
  /** Keeps the app's content out of the system's app switcher. */
  setContentHidden(isHidden: boolean): Promise<void>;
}
