/*
 * Browsers only. The stack takes a covered page out of the layout, so its virtualised list measures 0
 * and draws every row. Hidden this way instead, the page keeps its size.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
