export { AssignmentScreen as default } from "@/features/inbox/assignment-screen";
