/** Stops a command for a reason that its user can mend. Only the message is printed. */
export class CommandError extends Error {}
