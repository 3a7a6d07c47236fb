/* The bar, the ways around, and how content is spaced. */
#page {
  max-width: 60rem;
  margin: auto;
  padding: 14px 14px 64px;
}

.bar {
  position: sticky;
  top: 14px;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 56px;
  padding: 4px 5px 4px 24px;
  border: var(--hairline);
  border-radius: 28px;
  box-shadow: 0 -20px 12px 20px var(--ground);
  background: var(--raised);
}

.logotype {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  font-size: 24px;
  font-weight: 600;
  letter-spacing: -0.025em;
}

.logotype::before {
  content: '';
  width: 11px;
  height: 11px;
  border-radius: 50%;
  background: var(--brand-halo);
  box-shadow: 0 0 14px 6px
    color-mix(in srgb, var(--brand-halo) 40%, transparent);
}

.sections {
  display: flex;
  overflow-x: auto;
}

.sections a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 22px;
  font-size: 15px;
  color: var(--text-muted);
  font-weight: 500;
  white-space: nowrap;
  outline-offset: -2px;
  transition: background 200ms;
}

/* Beside the logotype there is room for every name, but not for the icons. */
@media (width > 60rem) {
  .sections .icon {
    display: none;
  }

  .sections a {
    padding-inline: 10px;
    font-size: 14px;
  }
}

.sections a:hover {
  color: var(--text-main);
}

.sections a[aria-current] {
  background: var(--brand-wash);
  color: var(--brand);
}

main,
.content {
  display: flex;
  flex-direction: column;
  gap: 28px;
}

main {
  padding: 44px 24px 0;
}

.content {
  animation: arrive 420ms var(--settle);
}

/* Stale content stays on show, so the warning must too. */
main > .notice {
  position: sticky;
  top: 84px;
  z-index: 1;
}

/* A live region must exist before it has news, and until then takes no room. */
.announcer:not(:has(*)) {
  position: absolute;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px 24px;
}

.heading h1 {
  margin-top: 6px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.onward {
  justify-content: end;
}

.steps {
  display: flex;
  gap: 12px;
}

.steps a {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 4px 10px;
  padding-bottom: 14px;
  border-bottom: 3px solid var(--brand);
  font-weight: 500;
}

.steps .number {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  border-radius: 50%;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 0.8125rem;
}

.steps [aria-current] ~ a {
  border-color: var(--divider);
  color: var(--text-hint);
}

.steps [aria-current] ~ a .number {
  background: var(--brand-wash);
  color: inherit;
}

/* On a narrow screen the sections become the app's dock. */
@media (max-width: 60rem) {
  #page {
    padding-bottom: 112px;
  }

  main {
    padding: 28px 8px 0;
  }

  .sections {
    position: fixed;
    inset: auto 14px 16px;
    padding: 4px 8px;
    border: var(--hairline);
    border-radius: 30px;
    background: var(--raised);
    box-shadow: 0 0 24px 8px var(--ground);
  }

  .sections a {
    flex: 1 0 auto;
    flex-direction: column;
    gap: 2px;
    padding: 6px 4px;
    font-size: 0.6875rem;
  }

  .sections a[aria-current] {
    font-weight: 600;
  }

  .steps a {
    flex-direction: column;
    align-items: start;
    padding-bottom: 8px;
    font-size: 0.8125rem;
  }
}

@media (max-width: 34rem) {
  #page {
    padding-bottom: 160px;
  }

  .sections {
    flex-wrap: wrap;
    padding: 6px;
  }

  /* These take more room than they need, so that the two rows come out even. */
  .sections a:nth-child(-n + 4) {
    flex-basis: 20%;
  }

  .steps {
    gap: 6px;
  }
}
