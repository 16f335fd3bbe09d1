/**
 * Runs in the page before React loads. Collects in `window.renderedOutside` the
 * names of components that re-render outside the component `excludedName`.
 */
export const trackRenders = excludedName => {
  window.renderedOutside = new Set();

  const visitFiber = fiber => {
    const name = fiber.type?.name;
    if (name === excludedName) {
      return;
    }
    // The lowest bit of `flags` is React's PerformedWork marker.
    if (name && fiber.flags % 2 === 1) {
      window.renderedOutside.add(name);
    }
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        visitFiber(child);
      }
    }
  };

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => {
      // The control panel is a second React root, which re-renders on a timer.
      if (root.containerInfo.id === 'app') {
        visitFiber(root.current);
      }
    },
  };
};
