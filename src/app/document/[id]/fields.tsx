export { FieldsScreen as default } from "@/features/documents/fields/fields-screen";
