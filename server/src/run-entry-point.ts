/** Runs a program's main function. On failure, prints the message and exits with status 1. */
export function runEntryPoint(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  });
}
