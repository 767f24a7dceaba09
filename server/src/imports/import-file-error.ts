import {
  formatMessage,
  type Message,
  type MessageValues,
  bindValues,
} from "../localization/message.js";

/** The file is refused as a whole. The console shows `reason` in the administrator's language. */
export class ImportFileError extends Error {
  override readonly name = "ImportFileError";
  readonly reason: Message;

  constructor(reason: Message, values: MessageValues = {}, cause?: unknown) {
    super(formatMessage("en", reason, values), { cause });
    this.reason = bindValues(reason, values);
  }
}
