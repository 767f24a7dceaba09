export { TaskEditorScreen as default } from "@/features/tasks/editor/task-editor-screen";
