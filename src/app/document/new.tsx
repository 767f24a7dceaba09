export { NewDocumentScreen as default } from "@/features/documents/new/new-document-screen";
