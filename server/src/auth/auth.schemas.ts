import { z } from "zod";

import { deviceInfoSchema, deviceStatusSchema } from "../devices/devices.schemas.js";
import {
  employeeSchema,
  loginSchema,
  newPasswordSchema,
  passwordSchema,
} from "../employees/employees.schemas.js";

export const signInRequestSchema = z
  .object({
    login: loginSchema,
    password: passwordSchema,
    newPassword: newPasswordSchema.nullable(),
    device: deviceInfoSchema,
  })
  .meta({ id: "SignInRequest" });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z
  .object({
    token: z.string(),
    user: employeeSchema,
    login: z.string(),
    deviceStatus: deviceStatusSchema,
  })
  .meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;

export const changePasswordRequestSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: "ChangePasswordRequest" });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
