/** Runs in the page. Lists text that is cut, split or overlapping, and targets too small to hit. */
export function layoutFaults() {
  const front = [...document.querySelectorAll('#root, [aria-modal="true"]')].at(-1);
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const ancestors = (element) =>
    element === front ? [front] : [element, ...ancestors(element.parentElement)];
  const scrolls = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const faults = [];
  const words = [];

  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parents = ancestors(node.parentElement);
    const endsInEllipsis = parents.some(
      (parent) => getComputedStyle(parent).textOverflow === "ellipsis",
    );
    if (!isShown(node.parentElement) || endsInEllipsis) continue;

    const scroller =
      parents.find((parent) => scrolls(parent, "X") || scrolls(parent, "Y")) ?? front;
    const boxes = parents.slice(0, parents.indexOf(scroller) + (scrolls(scroller, "X") ? 0 : 1));
    for (const { 0: word, index } of node.data.matchAll(/[\w.,:/]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rect = range.getBoundingClientRect();
      const spills = (box) => rect.left < box.left - 1 || rect.right > box.right + 1;
      if (range.getClientRects().length > 1) faults.push(`"${word}" is split over lines`);
      if (boxes.some((box) => box.clientWidth > 0 && spills(box.getBoundingClientRect())))
        faults.push(`"${word}" leaves its box`);
      words.push({ word, node, rect, scroller });
    }
  }

  const shared = (a, b, start, end) => Math.min(a[end], b[end]) - Math.max(a[start], b[start]);
  for (const [index, a] of words.entries()) {
    for (const b of words.slice(index + 1)) {
      const touches =
        shared(a.rect, b.rect, "left", "right") > 1 && shared(a.rect, b.rect, "top", "bottom") > 5;
      if (touches && a.node !== b.node && a.scroller === b.scroller)
        faults.push(`"${a.word}" overlaps "${b.word}"`);
    }
  }

  const controls = front.querySelectorAll(
    "button, input, textarea, [role=radio], [role=tab], [role=switch]",
  );
  for (const control of [...controls].filter(isShown)) {
    const name = control.ariaLabel ?? control.textContent;
    const isKey = control.tabIndex === -1;
    if (!isKey && Math.min(control.offsetWidth, control.offsetHeight) < 48)
      faults.push(`"${name}" is under 48 dp`);
    if (control.inputMode === "none" && control.scrollWidth > control.clientWidth)
      faults.push(`"${name}" is cut`);
  }
  return faults;
}
