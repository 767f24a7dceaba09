import { z } from "zod";

export const STATUS_BY_PROBLEM_CODE = {
  invalid_request: 400,
  limit_exceeded: 400,
  wrong_credentials: 401,
  session_expired: 401,
  device_wiped: 401,
  invalid_api_key: 401,
  licence_exhausted: 403,
  password_change_required: 403,
  wrong_password: 403,
  no_rights: 403,
  provider_licence_required: 403,
  not_found: 404,
  already_completed: 409,
  task_finished: 409,
  version_conflict: 409,
  field_conflict: 409,
  id_conflict: 409,
  login_conflict: 409,
  item_cancelled: 410,
  document_changed: 412,
  payload_too_large: 413,
  file_too_large: 413,
  performer_inactive: 422,
  attachment_unavailable: 422,
  document_read_only: 422,
  file_missing: 422,
  hash_mismatch: 422,
  formalized_unreadable: 422,
  formalized_too_large: 422,
  invalid_field_value: 422,
  invalid_licence: 422,
  signature_required: 422,
  signature_invalid: 422,
  certificate_untrusted: 422,
  certificate_expired: 422,
  certificate_revoked: 422,
  certificate_not_owned: 422,
  signing_time_invalid: 422,
  signing_unavailable: 422,
  too_many_requests: 429,
  internal_error: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

const problemCodeSchema = z
  .literal(Object.keys(STATUS_BY_PROBLEM_CODE))
  .meta({ id: "ProblemCode" });
export type ProblemCode = keyof typeof STATUS_BY_PROBLEM_CODE;

const fieldConflictSchema = z
  .object({ key: z.string().nullable(), serverValue: z.string(), value: z.string() })
  .meta({ id: "FieldConflict" });

const problemDetailsSchema = z
  .object({
    field: z.string().optional(),
    limit: z.number().optional(),
    documentId: z.string().optional(),
    employeeId: z.string().optional(),
    conflicts: z.array(fieldConflictSchema).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: "ProblemDetails" });
export type ProblemDetails = z.infer<typeof problemDetailsSchema>;

/** An RFC 9457 problem document. */
export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: problemCodeSchema,
    detail: z.string(),
    details: problemDetailsSchema,
  })
  .meta({ id: "Problem" });
export type Problem = z.infer<typeof problemSchema>;
