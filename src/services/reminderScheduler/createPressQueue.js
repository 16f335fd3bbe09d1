/** Delivers presses to one listener, holding the last until there is one. */
export const createPressQueue = () => {
  let listener = null;
  let pendingPress = null;

  const deliverPendingPress = () => {
    if (listener !== null && pendingPress !== null) {
      const { profileId } = pendingPress;
      pendingPress = null;
      listener(profileId);
    }
  };

  return {
    push: profileId => {
      pendingPress = { profileId };
      deliverPendingPress();
    },
    subscribe: nextListener => {
      listener = nextListener;
      deliverPendingPress();
      return () => {
        listener = null;
      };
    },
  };
};
