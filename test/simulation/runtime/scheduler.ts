import { setImmediate } from "node:timers/promises";

type Task = () => void | Promise<void>;

const MAX_TASK_COUNT_PER_STEP = 1000;

/** Runs all I/O of a history one task at a time, so that a seed determines the interleaving. */
export class Scheduler {
  private readonly dueTasks: Task[] = [];
  private delayedTasks: { task: Task; stepNumber: number }[] = [];
  private stepNumber = 0;

  /** With a positive `delayStepCount`, that many later commands start before the task. */
  scheduleTask(task: Task, delayStepCount = 0) {
    if (delayStepCount === 0) this.dueTasks.push(task);
    else this.delayedTasks.push({ task, stepNumber: this.stepNumber + delayStepCount });
  }

  hasDelayedTasks() {
    return this.delayedTasks.length > 0;
  }

  /** Resolves when every client is idle or waits for a delayed task. */
  async runStep() {
    await this.runDueTasks();
    const isDue = ({ stepNumber }: { stepNumber: number }) => stepNumber <= this.stepNumber;
    this.dueTasks.push(...this.delayedTasks.filter(isDue).map(({ task }) => task));
    this.delayedTasks = this.delayedTasks.filter((entry) => !isDue(entry));
    await this.runDueTasks();
    this.stepNumber += 1;
  }

  private async runDueTasks() {
    for (let taskCount = 0; taskCount < MAX_TASK_COUNT_PER_STEP; taskCount += 1) {
      // The clients' pending promise callbacks all run before this resolves.
      await setImmediate();
      const task = this.dueTasks.shift();
      if (!task) return;
      await task();
    }
    throw new Error(`A step exceeded MAX_TASK_COUNT_PER_STEP ${MAX_TASK_COUNT_PER_STEP}`);
  }
}
