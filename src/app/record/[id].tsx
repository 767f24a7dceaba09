export { RecordScreen as default } from "@/features/directory/record-screen";
