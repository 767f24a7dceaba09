import { z } from "zod";

import { idSchema } from "../validation/common.schemas.js";
import { LIMITS } from "../validation/limits.js";
import { createTextSchema, createVerbatimTextSchema } from "../validation/text.schemas.js";

export const employeeSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    department: z.string(),
    position: z.string(),
    active: z.boolean(),
  })
  .meta({ id: "Employee" });
export type Employee = z.infer<typeof employeeSchema>;

/** Logins ignore case and surrounding spaces. */
export const loginSchema = createTextSchema(200).min(1).toLowerCase();

/** A password that is being checked. */
export const passwordSchema = createVerbatimTextSchema(LIMITS.passwordMaxLength);

/** A password that is being set. */
export const newPasswordSchema = passwordSchema.min(LIMITS.passwordMinLength);

export const employeeInputSchema = z.object({
  id: idSchema,
  login: loginSchema,
  name: createTextSchema(255).min(1),
  department: createTextSchema(255),
  position: createTextSchema(255).optional(),
  active: z.boolean().optional(),
  initialPassword: newPasswordSchema.optional(),
});
export type EmployeeInput = z.infer<typeof employeeInputSchema>;

export const employeeFieldsSchema = employeeInputSchema.omit({ id: true, initialPassword: true });
export type EmployeeFields = z.infer<typeof employeeFieldsSchema>;

const MAX_BATCH_ROW_COUNT = 200_000;

export const employeeBatchSchema = z.object({
  employees: z.array(employeeInputSchema).max(MAX_BATCH_ROW_COUNT),
});
export type EmployeeBatch = z.infer<typeof employeeBatchSchema>;
