/** Runs in the page, so it stands alone. Lists the text that is cut off, split or overlapping. */
export async function layoutFaults() {
  await document.fonts.ready;
  const SLACK = 1.5;
  // Emails, links and account numbers have nowhere better to break.
  const UNBREAKABLE = /@|\/|\w{18,}|\d{10,}/;
  const faults = new Set();
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const drawn = [];

  function linesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // A line's box is taller than its letters.
    return [...range.getClientRects()]
      .filter(({ width }) => width > SLACK)
      .map(({ x, y, width, height }) => new DOMRect(x, y + height / 6, width, (height * 2) / 3));
  }

  /** Checks a line against each box around it, and returns the one that scrolls it. */
  function checkBoxes(line, element, word) {
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      if (overflowX === 'auto') return box;
      if (edge.width && (line.left < edge.left - SLACK || line.right > edge.right + SLACK))
        faults.add(`too wide: ${word}`);
      if (overflowY === 'auto') {
        if (box.scrollHeight > edge.height + SLACK && edge.height < innerHeight / 3)
          faults.add('under a third of the screen is left to scroll in');
        return box;
      }
      if (edge.height && (line.top < edge.top - SLACK || line.bottom > edge.bottom + SLACK))
        faults.add(`too tall: ${word}`);
    }
    return null;
  }

  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
    for (const { 0: word, index } of node.textContent.matchAll(/\S*@\S*|[^\s-]+/g)) {
      const lines = linesOf(node, index, index + word.length);
      if (lines.length > 1 && !UNBREAKABLE.test(word)) faults.add(`split: ${word}`);
      for (const line of lines) {
        const scroller = checkBoxes(line, node.parentElement, word);
        const under = drawn.find(
          (other) =>
            other.scroller === scroller &&
            Math.min(line.right, other.line.right) - Math.max(line.left, other.line.left) > SLACK &&
            Math.min(line.bottom, other.line.bottom) - Math.max(line.top, other.line.top) > SLACK,
        );
        if (under) faults.add(`overlap: ${word} and ${under.word}`);
        drawn.push({ word, line, scroller });
      }
    }
  }

  // Typed words may scroll within their field. An amount or a prompt has to be seen whole.
  const ruler = document.createElement('canvas').getContext('2d');
  for (const input of front.querySelectorAll('input')) {
    if (!input.checkVisibility() || (input.value && input.inputMode !== 'decimal')) continue;
    const { fontSize, fontFamily } = getComputedStyle(input);
    ruler.font = `${fontSize} ${fontFamily}`;
    const needed = input.value ? input.scrollWidth : ruler.measureText(input.placeholder).width;
    if (needed > input.clientWidth + SLACK)
      faults.add(`cut off: ${input.value || input.placeholder}`);
  }

  const { scrollWidth, clientWidth } = document.documentElement;
  if (scrollWidth > clientWidth) faults.add('the page scrolls sideways');
  return [...faults];
}
