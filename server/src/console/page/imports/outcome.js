import { describeAccount } from '/contract/wording/describeImport';
import { html, when } from '../html.js';
import { button } from '../parts/controls.js';
import { openDialog } from '../parts/dialog.js';
import { row, rowActions } from '../parts/layout.js';
import { createAccountChoices } from './accountChoices.js';
import { repeatSwitch } from './repeatSwitch.js';
import { runImport, setRepeats } from './requests.js';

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

/** What a server's import shows once it is done. */
export const outcome = (found, profiles) => html`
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
