// On a phone, a multiline input grows with its text. A textarea has two rows by default.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

// react-native-web draws a small switch with a teal thumb. This gives it an iPhone's shape.
document.head.insertAdjacentHTML(
  'beforeend',
  `<style>
    div:has(> input[role=switch]) {
      width: 51px !important;
      height: 31px !important;
      > :nth-child(1) { height: 100%; border-radius: 16px }
      > :nth-child(2) { top: 5.5px; translate: 5.5px; scale: 1.35; background: white !important }
      &:has(:checked) > :nth-child(2) { translate: -5.5px }
    }
  </style>`,
);

/**
 * A phone calls `onLayout` when a view moves or resizes. react-native-web uses ResizeObserver,
 * which ignores moves, so the wish list's drag would work with stale row offsets.
 */
window.ResizeObserver = class MoveAndResizeObserver extends ResizeObserver {
  #offsetsByElement = new Map();
  #frameId = 0;

  constructor(callback) {
    super(callback);
    const mutationObserver = new MutationObserver(() => {
      cancelAnimationFrame(this.#frameId);
      this.#frameId = requestAnimationFrame(() => this.reportMovedElements());
    });
    mutationObserver.observe(document, { subtree: true, childList: true, characterData: true });
  }

  observe(element, options) {
    this.#offsetsByElement.set(element, null);
    super.observe(element, options);
  }

  unobserve(element) {
    this.#offsetsByElement.delete(element);
    super.unobserve(element);
  }

  disconnect() {
    this.#offsetsByElement.clear();
    super.disconnect();
  }

  reportMovedElements() {
    for (const [element, previousOffset] of this.#offsetsByElement) {
      this.#offsetsByElement.set(element, element.offsetTop);
      if (previousOffset === null || previousOffset === element.offsetTop) continue;
      // Observing an element anew always triggers the callback.
      super.unobserve(element);
      super.observe(element);
    }
  }
};
