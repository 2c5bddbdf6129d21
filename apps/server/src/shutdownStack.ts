type ShutdownStep = () => Promise<void> | void;

export type ShutdownStack = {
  addStep: (step: ShutdownStep) => void;
  /** Runs each step once, last added first, so that a resource closes before those that it uses. */
  runSteps: () => Promise<void>;
};

export function createShutdownStack(): ShutdownStack {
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
