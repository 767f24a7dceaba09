import type { VNode } from "preact";
import { z } from "zod";

import type { Message } from "../../localization/message.js";
import { describeIssue } from "../../localization/validation-messages.js";
import { ProblemError } from "../../problems/problem-error.js";
import type { ProblemCode } from "../../problems/problems.schemas.js";
import { common } from "../ui/common.messages.js";
import type { ConsolePage, TextMap } from "./console-page.js";

export type FormState = { values: TextMap; errors: Partial<Record<string, Message>> };

export function createFormState(values: TextMap = {}): FormState {
  return { values, errors: {} };
}

/** Thrown by a form's `submit` to show `reason` beside a field. */
export class FieldError extends Error {
  constructor(
    readonly field: string,
    readonly reason: Message,
  ) {
    super(`form field ${field} is refused: ${reason.en}`);
  }
}

/** The field and text for each refusal that a service may throw. */
export type FormProblems = Partial<Record<ProblemCode, [field: string, reason: Message]>>;

type Submission<Input> = {
  schema: z.ZodType<Input>;
  /** Replaces the form's values as the schema's input, for a form with repeated rows. */
  input?: unknown;
  renderForm: (form: FormState) => VNode | Promise<VNode>;
  problems?: FormProblems;
  submit: (input: Input) => Promise<string>;
};

export function getUploadedFile({ request }: ConsolePage): { fileName: string; file: Buffer } {
  const upload = z
    .object({ originalname: z.string(), buffer: z.instanceof(Buffer) })
    .safeParse("file" in request && request.file).data;
  if (!upload) throw new FieldError("file", common.chooseFile);
  return { fileName: upload.originalname, file: upload.buffer };
}

/** Runs `submit` on valid input. Otherwise renders the form again, as typed and with its errors. */
export async function submitForm<Input>(
  page: ConsolePage,
  submission: Submission<Input>,
): Promise<string> {
  const values = page.formValues;
  const renderErrors = async (errors: FormState["errors"], status = 422): Promise<string> =>
    page.render(await submission.renderForm({ values, errors }), status);

  const result = submission.schema.safeParse(submission.input ?? values);
  if (!result.success) {
    return renderErrors(
      Object.fromEntries(
        result.error.issues.map((issue) => [issue.path.join("."), describeIssue(issue)]),
      ),
    );
  }
  try {
    return await submission.submit(result.data);
  } catch (error) {
    if (error instanceof FieldError) return renderErrors({ [error.field]: error.reason });
    if (!(error instanceof ProblemError)) throw error;
    const problem = submission.problems?.[error.code];
    if (!problem) throw error;
    return renderErrors({ [problem[0]]: problem[1] }, error.status);
  }
}

/** The indexes of the rows whose inputs are named `fields.<index>.<name>`. */
export function listRowIndexes(values: TextMap, name: string): number[] {
  const indexes = [];
  while (values[`fields.${indexes.length}.${name}`] !== undefined) indexes.push(indexes.length);
  return indexes;
}
