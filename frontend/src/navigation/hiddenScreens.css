/*
 * On the web, React Navigation takes a covered screen out of the layout, so that going back lays it out afresh, and
 * it leaves a covered tab within reach of the keyboard. This keeps both laid out, unseen and out of reach.
 */

#root div[aria-hidden='true']:not(.plain-text, main *) {
  display: flex !important;
  content-visibility: hidden;
  /* It is inherited, so a change would restyle the whole screen. */
  pointer-events: auto;
}

@supports not (content-visibility: hidden) {
  #root div[aria-hidden='true']:not(.plain-text, main *) {
    visibility: hidden;
  }
}
