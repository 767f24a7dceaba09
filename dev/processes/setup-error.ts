/** A missing prerequisite. Its message is one sentence that says what to do, shown without a stack. */
export class SetupError extends Error {}
