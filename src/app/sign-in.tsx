export { SignInScreen as default } from "@/features/connect/sign-in-screen";
