export { StorageScreen as default } from "@/features/files/storage-screen";
