import type { Biometrics } from "@/platform/biometrics";

/** Setting this localStorage key simulates a phone without a screen lock. */
const NO_PASSCODE_KEY = "preview.noPasscode";

const hasPasscode = (): boolean => localStorage.getItem(NO_PASSCODE_KEY) === null;

/** The browser's OK and Cancel stand in for the system's prompt. */
export const previewBiometrics: Biometrics = {
  hasPasscode: () => Promise.resolve(hasPasscode()),
  authenticate(promptMessage) {
    if (!hasPasscode()) return Promise.resolve("noPasscode");
    return Promise.resolve(confirm(promptMessage) ? "authenticated" : "refused");
  },
};
