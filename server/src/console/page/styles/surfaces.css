/* Cards, rows, states, dialogs and the toast. */
.card {
  padding: 20px;
  border: var(--hairline);
  border-radius: 16px;
  background: var(--raised);
}

.panel > h2 {
  margin: 0 4px 8px;
}

.divided > * + * {
  margin-top: 14px;
  padding-top: 14px;
  border-top: var(--hairline);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 14px;
}

.row .words {
  flex: 1 1 7rem;
}

/* On a narrow screen the actions go under the words, and do not squeeze them. */
.row:has(> .actions) .words {
  flex-basis: 12rem;
}

.row > :is(.button, .actions) {
  margin-left: auto;
}

.row > .button.plain {
  margin-right: -12px;
}

.row .one-line {
  display: block;
  contain: inline-size;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.row .failed {
  color: var(--negative);
}

.emblem {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--brand-wash);
  color: var(--brand);
}

.badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--brand-wash);
  color: var(--brand);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.badge.trouble {
  background: var(--negative);
  color: var(--on-brand);
}

.empty {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding-block: 56px;
  text-align: center;
}

.empty p {
  max-width: 22rem;
  text-wrap: balance;
}

.empty .emblem {
  width: 72px;
  height: 72px;
  margin-bottom: 10px;
}

.empty .icon {
  width: 30px;
  height: 30px;
}

.skeleton {
  height: 12rem;
  border-radius: 16px;
  background: var(--raised);
  animation: arrive 200ms 300ms backwards, pulse 900ms 500ms infinite alternate;
}

.error,
.success,
.notice {
  display: flex;
  gap: 8px;
  color: var(--negative);
  font-size: 0.875rem;
}

.success {
  color: var(--positive);
}

.notice {
  padding: 14px 16px;
  border: 1px solid;
  border-radius: 12px;
  background: var(--raised);
}

dialog {
  width: 28rem;
  max-width: calc(100vw - 20px);
  max-height: none;
  padding: 0;
  border: var(--hairline);
  border-radius: 22px;
  background: var(--raised);
  color: inherit;
  animation: arrive 340ms var(--settle);
}

dialog.wide {
  width: 38rem;
}

/* Each kind of location has its own height, and the chips must not move. */
dialog:has([name='kind']) {
  margin-top: 11px;
}

dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

dialog form {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-height: calc(100dvh - 24px);
  padding-block: 24px;
}

dialog form > * {
  padding-inline: clamp(18px, 4vw, 24px);
}

dialog :is(.body, footer) {
  display: grid;
  gap: 12px;
}

dialog .body {
  /* Room for the last field's focus ring. */
  padding-bottom: 4px;
  overscroll-behavior: contain;
  overflow-y: auto;
}

dialog .fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 12px;
}

dialog .fields .whole {
  grid-column: 1 / -1;
}

.connection-test {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  margin-top: 4px;
}

.connection-test p {
  flex: 1 1 14rem;
}

dialog footer .actions {
  justify-content: end;
}

#toast {
  position: fixed;
  inset: auto 0 144px;
  width: fit-content;
  max-width: 82%;
  margin: auto;
  pointer-events: none;
}

#toast:not(:empty) {
  padding: 12px 22px;
  border-radius: 22px;
  background: var(--text-main);
  color: var(--ground);
  font-weight: 500;
  animation: arrive 320ms var(--settle);
}
