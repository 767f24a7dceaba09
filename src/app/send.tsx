export { SendScreen as default } from "@/features/tasks/editor/send-screen";
