/**
 * Runs in the page. Lists clipped text, words that are split although a card's width would hold
 * them, and controls under 44 px. While a sheet is open, only the sheet is looked at.
 */
export function findMisfits() {
  const CARD_WIDTH = innerWidth - 2 * (24 + 16);
  const root = document.querySelector('[role=dialog]') ?? document.getElementById('root');
  const shown = [...root.querySelectorAll('*')].filter((node) => node.checkVisibility());
  const scrollsSideways = (node) =>
    Boolean(node) &&
    (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));

  // Word by word, as the space at the end of a wrapped line hangs outside its box.
  function checkWord(text, { 0: word, index }) {
    const range = document.createRange();
    range.setStart(text, index);
    range.setEnd(text, index + word.length);
    const ink = range.getBoundingClientRect();
    const box = text.parentElement.parentElement.getBoundingClientRect();
    const offScreen =
      (ink.left < -1 || ink.right > innerWidth + 1) && !scrollsSideways(text.parentElement);
    if (offScreen || ink.left < box.left - 1 || ink.right > box.right + 1)
      return [`clipped: ${word}`];

    const parts = [...range.getClientRects()].filter((part) => part.width > 0);
    const split = parts.some((part) => part.top > parts[0].top + parts[0].height / 2);
    const width = parts.reduce((sum, part) => sum + part.width, 0);
    return split && width <= CARD_WIDTH ? [`split: ${word}`] : [];
  }

  const words = shown
    .filter((node) => node.tagName !== 'TEXTAREA')
    .flatMap((node) => [...node.childNodes].filter((child) => child.nodeType === Node.TEXT_NODE))
    .flatMap((text) =>
      [...text.data.matchAll(/[^\s/-]+/g)].flatMap((word) => checkWord(text, word)),
    );
  const named = (fault) => (node) => `${fault}: ${node.getAttribute('aria-label')}`;
  const controls = shown.filter((node) =>
    node.matches('button, input:not([type=file]), textarea, [role=tab], [role=radio]'),
  );
  const hidesText = (node) =>
    node.value &&
    (node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight + 1);
  return [
    ...words,
    ...controls.filter(hidesText).map(named('clipped')),
    ...controls
      .filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44)
      .map(named('small')),
  ];
}
