export { AppLockScreen as default } from "@/features/security/app-lock-screen";
