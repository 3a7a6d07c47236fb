import { api } from '../api.js';
import { redraw } from '../drawing.js';
import { html, nothing, when } from '../html.js';
import { button } from '../parts/controls.js';
import { icon } from '../parts/icon.js';
import { errorText } from '../parts/states.js';
import { createTask } from '../parts/task.js';

export const WEBDAV_FIELDS = [
  {
    name: 'url',
    label: "Folder's address",
    example: 'https://nas.example.com/dav/Footage',
    isAddress: true,
    isRequired: true,
  },
  { name: 'username', label: 'User name', isLogin: true },
  { name: 'password', label: 'Password', isLogin: true, isSecret: true },
];

export const S3_FIELDS = [
  {
    name: 'endpoint',
    label: 'Endpoint',
    example: 'https://s3.eu-west-1.amazonaws.com',
    isAddress: true,
    isRequired: true,
  },
  { name: 'bucket', label: 'Bucket', isRequired: true },
  { name: 'region', label: 'Region', example: 'us-east-1' },
  { name: 'accessKeyId', label: 'Access key ID', isLogin: true },
  {
    name: 'secretAccessKey',
    label: 'Secret access key',
    isLogin: true,
    isSecret: true,
  },
  {
    name: 'prefix',
    label: 'Folder in the bucket',
    example: 'Leave empty for the whole bucket',
    isAddress: true,
  },
];

/** The filled fields among a form's values. The server keeps a login that is left out. */
export const filledIn = (fields, values) =>
  Object.fromEntries(
    fields
      .filter(({ name }) => values[name])
      .map(({ name }) => [name, values[name]]),
  );

const textField = (field, saved) => html`
  <label class="field ${field.isAddress ? 'whole' : ''}">
    <span class="label">${field.label}</span>
    <input
      name=${field.name}
      type=${field.isSecret ? 'password' : 'text'}
      inputmode=${field.isAddress ? 'url' : nothing}
      ?required=${field.isRequired}
      autocomplete="off"
      autocapitalize="none"
      spellcheck="false"
      placeholder=${saved && field.isLogin
        ? 'Unchanged'
        : field.example ?? nothing}
      value=${saved?.[field.name] ?? nothing}
    />
  </label>
`;

const success = ({ isEmpty }) => html`
  <p class="success" role="status">
    ${icon('check')}${isEmpty
      ? 'Connected, but nothing is there yet.'
      : 'Connected.'}
  </p>
`;

/** The fields of a WebDAV or S3 location, with its connection test. */
export function createHostFields(kind, fields, source) {
  let result = null;
  const test = createTask(async form => {
    result = null;
    result = await api.post('sources/connection-test', {
      sourceId: source?.id,
      [kind]: filledIn(fields, Object.fromEntries(new FormData(form))),
    });
  });

  async function runTest({ currentTarget: { form, parentElement } }) {
    const inputs = [...form.querySelectorAll('.field input')];
    if (inputs.every(input => input.reportValidity())) {
      await test.run(form);
      parentElement.scrollIntoView({ block: 'nearest' });
    }
  }

  function forgetOutcome() {
    result = null;
    test.error = null;
    redraw();
  }

  return () => html`
    <div class="fields" @input=${forgetOutcome}>
      ${fields.map(field => textField(field, source?.[kind]))}
    </div>
    <div class="connection-test">
      ${button({
        label: test.isBusy ? 'Testing…' : 'Test connection',
        isBusy: test.isBusy,
        onClick: runTest,
      })}
      ${when(!test.isBusy && result, () => success(result))}
      ${errorText(test.error)}
    </div>
  `;
}
