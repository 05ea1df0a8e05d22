/** Prints the summary that `main` returns, or its error's message with exit code 1. */
export function runScript(main: () => Promise<string>): void {
  main().then(console.log, (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
