/* Type and resets. The colours come from the app's themes, as colors.css. */
@font-face {
  font-family: 'Hanken Grotesk';
  font-weight: 400;
  src: url('/fonts/HankenGrotesk-Regular.ttf');
}
@font-face {
  font-family: 'Hanken Grotesk';
  font-weight: 500;
  src: url('/fonts/HankenGrotesk-Medium.ttf');
}
@font-face {
  font-family: 'Hanken Grotesk';
  font-weight: 600;
  src: url('/fonts/HankenGrotesk-SemiBold.ttf');
}

:root {
  --settle: cubic-bezier(0.2, 0.7, 0.2, 1);
  --hairline: 1px solid var(--divider);
  overflow-y: scroll;
  scroll-padding-block: 6rem;
}

*,
::before,
::after {
  box-sizing: border-box;
}

body,
h1,
h2,
h3,
p,
ul,
dl,
dd,
figure,
fieldset,
legend {
  margin: 0;
  padding: 0;
  border: 0;
}

body {
  background: var(--ground);
  color: var(--text-main);
  font: 0.9375rem / 1.47 'Hanken Grotesk', system-ui, sans-serif;
  overflow-wrap: anywhere;
}

ul {
  list-style: none;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
}

a {
  color: inherit;
  text-decoration: none;
}

:focus-visible,
label:not(.field):has(:focus-visible) {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

h1 {
  font-size: clamp(2.125rem, 6vw, 2.75rem);
  font-weight: 400;
  line-height: 1.1;
  letter-spacing: -0.03em;
}

h2 {
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.27;
}

.name {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.3;
}

.lead {
  max-width: 36rem;
  color: var(--text-muted);
}

:is(h1, h2) + .lead {
  margin-top: 8px;
}

.supporting {
  color: var(--text-muted);
  font-size: 0.84375rem;
}

.overline {
  color: var(--text-hint);
  font-size: 0.6875rem;
  font-weight: 500;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  stroke-width: 1.8;
}

@keyframes arrive {
  from {
    opacity: 0;
    translate: 0 14px;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

[aria-busy='true'] {
  cursor: progress;
  animation: pulse 900ms 200ms infinite alternate;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
