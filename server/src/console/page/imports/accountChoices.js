import {
  describeAccount,
  LEFT_OUT,
  NEW_PROFILE,
  suggestProfiles,
} from '/contract/wording/describeImport';
import { ageLimitOptions } from '/contract/wording/describeLimits';
import { redraw } from '../drawing.js';
import { html, when } from '../html.js';
import { pinField, selectField } from '../parts/fields.js';
import { createOwnerChoice } from './ownerChoice.js';

const MAX_NAME_LENGTH = 40;

const AGE_OPTIONS = ageLimitOptions().map(({ value, label }) => ({
  value: value ?? '',
  label,
}));

const nameField = ({ id, name }, label) => html`
  <label class="field">
    <span class="label">${label}</span>
    <input
      name="name:${id}"
      required
      autocomplete="off"
      maxlength=${MAX_NAME_LENGTH}
      value=${name.slice(0, MAX_NAME_LENGTH)}
    />
  </label>
`;

const ownerFields = account => [
  nameField(account, 'Your name'),
  pinField('Your PIN'),
];

const newProfileFields = account => [
  nameField(account, 'Name'),
  selectField({
    label: 'Age limit',
    name: `ageLimit:${account.id}`,
    options: AGE_OPTIONS,
  }),
];

/** The `profiles` and `newProfiles` of a run, from the form's fields. */
function readChoices(accounts, fields) {
  const profiles = {};
  const newProfiles = {};
  for (const { id } of accounts) {
    const target = fields[`target:${id}`] ?? LEFT_OUT;
    const name = fields[`name:${id}`];
    const age = fields[`ageLimit:${id}`];
    if (id === fields.ownerId) {
      newProfiles[id] = { name, isOwner: true, pin: fields.pin };
    } else if (target === NEW_PROFILE) {
      newProfiles[id] = { name, ageLimit: age === '' ? null : Number(age) };
    } else if (target !== LEFT_OUT) {
      profiles[id] = target;
    }
  }
  return { profiles, newProfiles };
}

/**
 * The part of a form that says where each account of an import goes:
 * `{ draw(profiles), toRun(fields) }`. What it asks and suggests follows
 * `firstProfiles`, so that a refresh never changes a choice.
 */
export function createAccountChoices(found, firstProfiles) {
  const { accounts } = found;
  const targetOf = suggestProfiles(found, firstProfiles);
  const needsOwner = firstProfiles.length === 0 && accounts.length > 0;
  const owner = createOwnerChoice(accounts);

  const viewerFields = (account, profiles) => [
    selectField({
      label: 'Goes to',
      name: `target:${account.id}`,
      options: [
        { value: LEFT_OUT, label: 'Leave out' },
        { value: NEW_PROFILE, label: 'A new profile' },
        ...profiles.map(({ id, name }) => ({ value: id, label: name })),
      ],
      chosen: targetOf[account.id],
      onChange(target) {
        targetOf[account.id] = target;
        redraw();
      },
    }),
    when(targetOf[account.id] === NEW_PROFILE, () => newProfileFields(account)),
  ];

  const accountGroup = (account, profiles) => html`
    <div class="account" role="group" aria-label=${account.name}>
      <div>
        <p class="name">${account.name}</p>
        <p class="supporting">${describeAccount(account)}</p>
      </div>
      ${needsOwner && account.id === owner.chosenId()
        ? ownerFields(account)
        : viewerFields(account, profiles)}
    </div>
  `;

  // No other profile can be made before the owner's.
  const draw = profiles => [
    when(needsOwner, owner.draw),
    when(profiles.length > 0 || owner.chosenId(), () =>
      accounts.map(account => accountGroup(account, profiles)),
    ),
  ];

  return { draw, toRun: fields => readChoices(accounts, fields) };
}
