/* global document, window */

// Marks the pressed button as busy and ignores further submits until the next page loads.
// The button is not disabled, because a disabled button's name and value are not submitted.
document.addEventListener('submit', (event) => {
  if (event.target.querySelector('[aria-busy]')) event.preventDefault();
  else event.submitter?.setAttribute('aria-busy', 'true');
});

// A page restored by the Back button keeps its DOM.
window.addEventListener('pageshow', () => {
  document.querySelectorAll('[aria-busy]').forEach((button) => button.removeAttribute('aria-busy'));
});
