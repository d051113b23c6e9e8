export interface ProviderCheck {
  name: string;
  /** Resolves to a summary of the response, and rejects when the response is unusable. */
  run: () => Promise<string>;
}

export interface CheckedService {
  name: string;
  /** Returns none for an optional service without credentials, and throws for a bad config. */
  createChecks: (environment: NodeJS.ProcessEnv) => ProviderCheck[];
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs every check, also after a failure, and returns the number of failures. */
export async function reportServiceChecks(
  service: CheckedService,
  environment: NodeJS.ProcessEnv,
  printLine: (line: string) => void,
): Promise<number> {
  printLine(service.name);
  let checks: ProviderCheck[];
  try {
    checks = service.createChecks(environment);
  } catch (error) {
    printLine(`  FAIL  ${getErrorMessage(error)}`);
    return 1;
  }
  if (checks.length === 0) {
    printLine('  skip  not configured');
  }

  let failureCount = 0;
  for (const { name, run } of checks) {
    try {
      printLine(`  ok    ${name}: ${await run()}`);
    } catch (error) {
      printLine(`  FAIL  ${name}: ${getErrorMessage(error)}`);
      failureCount += 1;
    }
  }
  return failureCount;
}
