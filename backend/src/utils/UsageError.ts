/** A fault in what the user typed or set. The command prints its message, with no stack trace. */
export class UsageError extends Error {}
