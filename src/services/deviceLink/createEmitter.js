/** One event's listeners. `subscribe` returns the unsubscribe function. */
export const createEmitter = () => {
  const subscriptions = new Set();

  const subscribe = listener => {
    const subscription = { listener };
    subscriptions.add(subscription);
    return () => {
      subscriptions.delete(subscription);
    };
  };

  // A listener can end one run and begin the next, so a listener that is added
  // or removed during an emit must not receive that event.
  const emit = (...values) => {
    for (const subscription of Array.from(subscriptions)) {
      if (subscriptions.has(subscription)) {
        subscription.listener(...values);
      }
    }
  };

  return { subscribe, emit, getListenerCount: () => subscriptions.size };
};
