import {
  describeAccount,
  MOVING_QUESTION,
} from '/contract/wording/describeImport';
import { isCatalogue } from '/contract/wording/importProducts';
import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { row, rowActions } from '../parts/layout.js';
import { createAccountChoices } from './accountChoices.js';
import { repeatSwitch } from './repeatSwitch.js';
import { runImport, setRepeats } from './requests.js';

const PICK_ON_PHONE = `Pick any doubtful matches on your phone: open Settings, then "${MOVING_QUESTION}"`;

function askForProfiles(found, profiles) {
  const accounts = createAccountChoices(found, profiles);
  openDialog({
    title: 'Where does each account go?',
    message:
      'History moves with its account. An account that you leave out keeps what it has brought so far.',
    isWide: true,
    draw: () => html`<div class="divided">${accounts.draw(profiles)}</div>`,
    confirmLabel: 'Save and run',
    onConfirm: fields => runImport(found, accounts.toRun(fields)),
  });
}

function accountRow(account, profiles) {
  const profile = profiles.find(({ id }) => id === account.profileId);
  return row({
    name: account.name,
    detail: describeAccount(account),
    trailing: rowActions(profile ? `Goes to ${profile.name}` : 'Left out'),
  });
}

const serverOutcome = (found, profiles) => html`
  <div class="divided">
    ${found.accounts.map(account => accountRow(account, profiles))}
    <div class="closing">
      ${repeatSwitch(found, isOn => setRepeats(found, isOn))}
      ${when(found.accounts.length, () =>
        button({
          label: 'Change profiles',
          onClick: () => askForProfiles(found, profiles),
        }),
      )}
    </div>
  </div>
`;

const catalogueOutcome = ({ unmatchedCount }) => html`<p class="lead">
  New movies and series get their details by themselves.
  ${when(unmatchedCount, () => PICK_ON_PHONE)}
</p>`;

/** What an import shows once it is done. */
export const outcome = (found, profiles) =>
  isCatalogue(found.product)
    ? catalogueOutcome(found)
    : serverOutcome(found, profiles);
