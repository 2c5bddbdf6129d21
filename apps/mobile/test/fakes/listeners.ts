export function createListeners() {
  const listeners = new Set<(value?: unknown) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notify(value?) {
      listeners.forEach((listener) => listener(value));
    },
    isEmpty: () => listeners.size === 0,
  };
}

/** Events that can launch the app: one emitted with no subscriber goes to the next subscriber. */
export function createLaunchEvents() {
  const listeners = createListeners();
  const pendingEvents = [];
  return {
    subscribe(listener) {
      pendingEvents.splice(0).forEach((event) => listener(event));
      return listeners.add(listener);
    },
    emit(event?) {
      if (listeners.isEmpty()) {
        pendingEvents.push(event);
      } else {
        listeners.notify(event);
      }
    },
  };
}
