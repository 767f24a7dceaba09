export const security = {
  title: "App lock",
  switchLabel: "Lock Paraph",
  switchHint: "Unlock with your face, fingerprint or device passcode",
  required: "Your administrator requires this",
  noPasscode: "The lock needs a device passcode.",
  setPasscode: "Set up",
  openSettings: "Open settings",
  effectsTitle: "While it is on",
  effects: {
    timeout: { title: "Locks by itself", message: "At launch, and after a minute away" },
    appSwitcher: { title: "Hides your documents", message: "They do not show among open apps" },
    sync: { title: "Keeps your work", message: "Sync goes on and drafts are kept" },
  },
  unlock: "Unlock",
  unlockPrompt: "Unlock Paraph",
  changePrompt: "Confirm that it is you",
  promptFailed: "The device could not check who you are. Try again.",
  locked: {
    title: "Paraph is locked",
    message: "Use your face, fingerprint or device passcode.",
  },
  passcodeRequired: {
    title: "Set a device passcode",
    message:
      "Your administrator requires a lock on Paraph. Set a passcode or screen lock in the device’s settings, then come back. Your work is kept.",
  },
} as const;
