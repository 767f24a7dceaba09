export { DirectoriesScreen as default } from "@/features/directory/directories-screen";
