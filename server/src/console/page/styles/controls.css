/* Buttons, fields, chips, switches and progress. */
.button {
  --accent: var(--brand);
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 22px;
  border: 1px solid transparent;
  border-radius: 999px;
  font-weight: 500;
  cursor: pointer;
  transition: scale 120ms, background 200ms;
}

.button:active,
.chip:active {
  scale: 0.94;
}

.button.destructive {
  --accent: var(--negative);
}

.button.filled {
  background: var(--accent);
  color: var(--on-brand);
}

.button.filled:hover {
  background: color-mix(in srgb, var(--accent) 86%, var(--text-main));
}

.button.outlined {
  border-color: var(--field-edge);
}

.button.plain {
  min-height: 44px;
  padding: 0 12px;
  color: var(--accent);
}

.button:is(.outlined, .plain):hover {
  background: var(--brand-wash);
}

/* The real input lies unseen over its label, and keeps its keys and its name. */
:is(.button, .chip) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.label {
  display: block;
  margin-bottom: 6px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field :is(input, select) {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--field-edge);
  border-radius: 12px;
  background: var(--raised);
  font-size: 1rem;
  outline-offset: -1px;
}

.field input::placeholder {
  color: var(--text-hint);
  opacity: 1;
}

.field input[aria-invalid='true'] {
  border-color: var(--negative);
  outline-color: var(--negative);
}

.field .pin {
  max-width: 10rem;
  font-size: 1.5rem;
  letter-spacing: 0.4em;
}

.select {
  position: relative;
}

.field.select select {
  padding-right: 38px;
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}

.select .icon {
  position: absolute;
  right: 12px;
  bottom: 14px;
  color: var(--text-hint);
  pointer-events: none;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
}

.chip {
  position: relative;
  padding: 4px 0;
  border-radius: 999px;
  transition: scale 120ms;
}

.chip span {
  display: grid;
  place-items: center;
  min-height: 36px;
  padding: 0 16px;
  border: 1px solid var(--field-edge);
  border-radius: inherit;
  font-size: 0.875rem;
  font-weight: 500;
}

.chip :checked + span {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand);
  forced-color-adjust: none;
}

.switch {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 44px;
  border-radius: 12px;
  font-weight: 500;
}

.switch .supporting {
  font-weight: 400;
}

.switch .track {
  flex: none;
  width: 46px;
  padding: 3px;
  border: 1px solid var(--field-edge);
  border-radius: 999px;
  forced-color-adjust: none;
}

.switch .track::before {
  content: '';
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--field-edge);
  transition: translate 200ms var(--settle);
}

.switch[aria-checked='true'] .track {
  border-color: var(--brand);
  background: var(--brand);
}

.switch[aria-checked='true'] .track::before {
  background: var(--on-brand);
  translate: 18px;
}

progress {
  display: block;
  width: 100%;
  height: 4px;
  overflow: hidden;
  border: 0;
  border-radius: 2px;
  background: var(--brand-wash);
  appearance: none;
}

progress:indeterminate {
  animation: pulse 900ms infinite alternate;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--brand);
  transition: inline-size 600ms var(--settle);
}

progress::-moz-progress-bar {
  background: var(--brand);
}

progress:indeterminate::-moz-progress-bar {
  background: none;
}
