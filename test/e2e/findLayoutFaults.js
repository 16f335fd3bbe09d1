/**
 * Runs in the page. Lists text that is clipped, off screen or broken inside a
 * Latin word, and controls under 44 px. Text holding `userText` may be truncated.
 */
export const findLayoutFaults = userText => {
  const faults = [];
  const root =
    document.querySelector('[aria-modal]') ?? document.getElementById('app');
  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');

  const checkTextNode = node => {
    const block = node.parentElement.closest('[dir], text');
    const isClipped =
      block.tagName !== 'text' &&
      (block.scrollWidth > block.clientWidth + 1 ||
        block.scrollHeight > block.clientHeight + 8);
    if (isClipped) {
      faults.push(`Clipped: ${node.data}`);
    }
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-/\u00AD]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      if (left < 0 || right > window.innerWidth) {
        faults.push(`Off screen: ${word}`);
      }
      const lineTops = new Set(
        [...range.getClientRects()].map(({ top }) => top),
      );
      if (lineTops.size > 1 && !/\p{Script=Hangul}/u.test(word)) {
        faults.push(`Broken across lines: ${word}`);
      }
    }
  };

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (isShown(node.parentElement) && !node.data.includes(userText)) {
      checkTextNode(node);
    }
  }

  const controls = root.querySelectorAll(
    'button, input, [role="radio"], [role="checkbox"], [role="switch"]',
  );
  for (const control of [...controls].filter(isShown)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 44) {
      faults.push(`Small target: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  return faults;
};
