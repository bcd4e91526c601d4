/** Runs in the page. */
function selectClippedTexts(elements) {
  const isInHorizontalScroller = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  const isTruncated = (element) =>
    element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 8;

  function isPastEdge(element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < 0 || right > window.innerWidth) && !isInHorizontalScroller(element);
  }

  function hasBrokenWord(textNode) {
    // An e-mail address that is wider than the screen can only wrap within a word.
    const text = textNode.data.replace(/\S+@\S+/g, (address) => ' '.repeat(address.length));
    return [...text.matchAll(/\p{Script=Latin}+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return range.getClientRects().length > 1;
    });
  }

  const isClipped = (element) =>
    isTruncated(element) ||
    isPastEdge(element) ||
    [...element.childNodes].some((node) => node instanceof Text && hasBrokenWord(node));
  const isInClosedDrawer = (element) => element.closest('nav')?.getBoundingClientRect().right <= 0;

  return elements
    .filter((element) => !isInClosedDrawer(element) && isClipped(element))
    .map(({ textContent }) => textContent);
}

/** Returns the visible texts that are truncated, wrap within a word, or leave the screen sideways. */
export const findClippedTexts = (phone) =>
  phone.app
    .locator('[dir=auto]:visible:not(input, textarea, [aria-hidden=true] *)')
    .evaluateAll(selectClippedTexts);
