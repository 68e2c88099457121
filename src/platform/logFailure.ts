/** For a native call whose result nobody waits for. */
export function logFailure(operationName: string, result: Promise<unknown>): void {
  result.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}
