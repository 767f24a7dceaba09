import { documents } from "./documents";
import { finishedTasks } from "./finished-tasks";
import { laterTasks } from "./later-tasks";
import { startedTasks } from "./started-tasks";
import { urgentTasks } from "./urgent-tasks";

export const uralBranch = {
  documents,
  tasks: [...finishedTasks, ...urgentTasks, ...laterTasks, ...startedTasks],
};
