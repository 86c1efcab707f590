/* What a view and a text look like before any style. :where() lets every style win over these. */

:where(.plain-view, .plain-text) {
  box-sizing: border-box;
  margin: 0;
  border: 0 solid black;
}

:where(.plain-view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  min-width: 0;
  min-height: 0;
  position: relative;
  z-index: 0;
}

:where(.plain-text) {
  display: inline;
  color: black;
  font:
    14px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.plain-text > .plain-text) {
  color: inherit;
  font: inherit;
}

/* Each positioned box is a layer to paint and hit-test. In a screen, the parent of an absolute view asks to be one. */
:where(main .plain-view, [role='dialog'] .plain-scroll .plain-view) {
  position: static;
  z-index: auto;
}

.plain-scroll {
  position: relative;
  z-index: 0;
  flex: 1 1 auto;
  overflow: hidden auto;
}

/* A change inside a screen then lays out nothing around it. A flex item can't be such a boundary. */
main > .plain-scroll {
  position: absolute;
  inset: 0;
  contain: strict;
}

:where(.plain-tappable) {
  position: static;
  z-index: auto;
  padding: 0;
  background-color: transparent;
  text-align: inherit;
  touch-action: manipulation;
  cursor: pointer;
}

.plain-tappable:disabled {
  cursor: auto;
}

.plain-dim:active:not(:disabled) {
  opacity: var(--pressed-opacity);
}

.plain-tint:active:not(:disabled) {
  background-color: var(--pressed-tint);
}

/* `pointerEvents`. The children read a property, because a rule for them that came and went would restyle all below. */

@property --child-pointer {
  syntax: '*';
  inherits: false;
}

:where(.plain-pointer > *) {
  --child-pointer: inherit;
  pointer-events: var(--child-pointer);
}

.plain-pointer {
  --child-pointer: auto;
  pointer-events: auto;
}

[data-pointer='none'],
[data-pointer='box-none'] {
  pointer-events: none;
}

[data-pointer='none'],
[data-pointer='box-only'] {
  --child-pointer: none;
}
