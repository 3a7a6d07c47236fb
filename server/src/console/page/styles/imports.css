/* An import's card, its accounts, and the other ways to details. */
.import > :is(.divided, .lead, .error) {
  margin-bottom: 12px;
}

.import > .divided {
  margin-top: -6px;
  padding-top: 14px;
  border-top: var(--hairline);
}

.account {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(10.5rem, 100%), 1fr));
  align-items: center;
  gap: 12px;
}

.account > :first-child {
  grid-column: 1 / -1;
}

/* A wide card has room for the account's name beside its three fields. */
@media (width > 50rem) {
  .import .account {
    grid-template-columns: 1.5fr repeat(3, 1fr);
  }

  .import .account > :first-child {
    grid-column: auto;
  }
}

.closing {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
}

.closing .error {
  flex-basis: 100%;
}

.closing > :is(.actions, .button) {
  margin-left: auto;
}

.other-ways {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  gap: 28px 12px;
}

.other-ways :is(.panel, .card) {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.other-ways .card {
  gap: 14px;
}

.other-ways ol {
  display: grid;
  gap: 6px;
  margin: 0;
  padding-left: 1.25rem;
}

.other-ways .actions {
  margin-top: auto;
}
