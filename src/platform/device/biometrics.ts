import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import type { Biometrics } from "../biometrics";

async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const deviceBiometrics: Biometrics = {
  hasPasscode,
  async authenticate(promptMessage) {
    // The prompt's `not_enrolled` means "no passcode" on Android and "no biometrics" on iOS.
    if (!(await hasPasscode())) return "noPasscode";
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? "authenticated" : "refused";
  },
};
