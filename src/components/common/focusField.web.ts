/** Focuses a field and centres it, so that the error below it is in view too. */
export function focusField(input: HTMLElement) {
  input.focus();
  input.scrollIntoView({ block: 'center' });
}
