export const screenReader = {
  /** @param {HTMLElement} view */
  focusView(view) {
    // A phone's screen reader focus is separate from its keyboard focus; a browser's is not.
    if (document.activeElement.matches('input, textarea')) return;
    view.tabIndex = -1;
    view.style.outline = 'none';
    view.focus({ preventScroll: true });
  },
};
