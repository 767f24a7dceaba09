type SigningErrorCode =
  | "cancelled"
  | "fileUnavailable"
  | "fileDamaged"
  | "earlierFailure"
  | "unsentSignatures"
  | "saveFailed";

/** A reason on the device why nothing was signed. */
export class SigningError extends Error {
  constructor(
    readonly code: SigningErrorCode,
    readonly documentName = "",
    options?: ErrorOptions,
  ) {
    super(`Signing failed with code ${code}`, options);
    this.name = "SigningError";
  }
}
