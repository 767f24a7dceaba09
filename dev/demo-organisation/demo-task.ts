import type { AssignmentResult, Task } from "@/api/generated";

type DemoResult = {
  performerId: string;
  result: AssignmentResult;
  comment?: string;
  forwardedToId?: string;
  completedAt: string;
};

/** A task as `PUT /integration/tasks` takes it. */
export type DemoTask = Pick<
  Task,
  "id" | "authorId" | "performerIds" | "subject" | "body" | "createdAt"
> &
  Partial<Pick<Task, "kind" | "routing" | "deadline" | "parentTaskId" | "attachmentRefs">> & {
    results?: DemoResult[];
    readByIds?: string[];
  };
