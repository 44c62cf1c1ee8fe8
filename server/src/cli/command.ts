/** A mistake that the operator can correct, reported without a stack trace. */
export class CommandError extends Error {}

/** Prints the message that `command` returns, or its CommandError with exit code 1. */
export async function runCommand(command: () => string | Promise<string>): Promise<void> {
  try {
    console.log(await command());
  } catch (error) {
    if (!(error instanceof CommandError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
