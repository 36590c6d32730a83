/** What is drawn with a button that lies behind its figures, or over a chart. */
export const figuresOf = (button) => button.locator('..');
