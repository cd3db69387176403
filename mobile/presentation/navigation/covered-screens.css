/*
 * In a browser the stack hides a covered screen with `display: none`. FlashList then measures each
 * row as 0 px tall, draws them all, and loses its place. Hidden this way, a screen keeps its layout.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
