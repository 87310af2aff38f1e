@import './fonts.css';

/* The screens style themselves. This file covers the page around them and the states that only a browser has. */

/* The background and text tokens, which apply before any script has run. */
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --text: #17171a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #161618;
    --text: #f5f4f1;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
}
/* An installed app on iOS extends under the home indicator. The insets are 0 without `viewport-fit=cover`. */
#root {
  box-sizing: border-box;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
}
#root,
.page {
  display: flex;
  flex-direction: column;
}
.page {
  position: absolute;
  inset: 0;
}
.page[inert] {
  visibility: hidden;
}

.launch-screen {
  margin: auto;
  text-align: center;
}
.app-icon {
  border-radius: 24%;
}
.visually-hidden {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

* {
  scrollbar-width: thin;
}

/* Two tones, drawn inside the control, show on every sky and stage colour and are never clipped. */
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--background);
}
/* The zero specificity lets a control's own radius win. */
:where(:focus-visible) {
  border-radius: 10px;
}
/* The search field's ring surrounds its icon too. A heading has the focus after a navigation, but is no control. */
:has(> input:focus-visible) {
  outline: 2px solid var(--text);
  outline-offset: -2px;
}
:is(input, h1):focus-visible {
  outline: none;
  box-shadow: none;
}

@media (hover: hover) {
  :is(a, button, [role='link'], [role='radio'], [role='checkbox']):hover:not(:active) {
    opacity: 0.8;
  }
}
