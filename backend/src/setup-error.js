/** Something that the operator must put right. Its message is one sentence on what to do. */
export class SetupError extends Error {}

export function exitOnSetupError(error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
