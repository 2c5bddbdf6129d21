type ShutdownStep = () => Promise<void> | void;

export type ShutdownStack = {
  addStep: (step: ShutdownStep) => void;
  /** Runs each step once, last added first, so that a resource closes before those that it uses. */
  runSteps: () => Promise<void>;
};

function createShutdownStack(): ShutdownStack {
  const steps: ShutdownStep[] = [];
  return {
    addStep: (step) => steps.push(step),
    async runSteps() {
      for (const step of steps.splice(0).reverse()) {
        await step();
      }
    },
  };
}

/** If `start` fails, closes the resources that it had opened, so that the process can exit. */
export async function startWithShutdownStack<Result>(
  start: (shutdownStack: ShutdownStack) => Promise<Result>,
): Promise<Result> {
  const shutdownStack = createShutdownStack();
  try {
    return await start(shutdownStack);
  } catch (error) {
    await shutdownStack.runSteps();
    throw error;
  }
}
