:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

:focus-visible {
  outline: 2px solid light-dark(#2450c8, #93b1ff);
  /* Drawn inside, so that a card or a scrolling row can't clip it. */
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px light-dark(#ffffff, #101216);
}

/* A field's card shows its focus, and a title or dialog takes focus only to be announced. */
:is(input:not([type='checkbox']), textarea, h1, [role='dialog']):focus-visible {
  outline: none;
  box-shadow: none;
}
