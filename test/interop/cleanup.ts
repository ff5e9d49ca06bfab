const cleanupSteps: (() => Promise<void>)[] = [];

export function addCleanupStep(step: () => Promise<void>) {
  cleanupSteps.push(step);
}

/** Runs and removes the steps, last added first. */
export async function runCleanupSteps() {
  for (const runStep of cleanupSteps.splice(0).reverse()) {
    await runStep();
  }
}
