export interface Actor {
  actorType: "employee" | "administrator" | "integration" | "cli" | "system";
  actorId: string | null;
}

export const CLI_ACTOR: Actor = { actorType: "cli", actorId: null };
