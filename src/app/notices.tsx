export { NoticesScreen as default } from "@/features/notifications/notices-screen";
