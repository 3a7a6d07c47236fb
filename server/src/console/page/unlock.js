import { api } from './api.js';
import { html } from './html.js';
import { submitButton, submitTo } from './parts/controls.js';
import { pageHeading } from './parts/layout.js';
import { errorText } from './parts/states.js';
import { createTask } from './parts/task.js';
import { keepSecret } from './secret.js';

const WRONG_SECRET = "That is not this server's secret.";

const unlocking = createTask(async ({ secret }) => {
  keepSecret(secret.trim().replace(/^.*secret=/, ''));
  await api.get('overview').catch(error => {
    throw error.needsSecret ? new Error(WRONG_SECRET) : error;
  });
  location.reload();
});

/** The whole page, for a browser that lacks the secret. */
export const unlockPage = () => html`
  <header class="bar"><span class="logotype">Porchlight</span></header>
  <main class="locked" tabindex="-1" aria-label="Unlock">
    <div class="content">
      ${pageHeading({
        overline: 'For the owner',
        title: 'The console is locked',
        lead: 'Open the address that the server printed when it started, or paste it here. This browser then stays unlocked.',
      })}
      <div class="card">
        <form class="stack" @submit=${submitTo(unlocking)}>
          <label class="field">
            <span class="label">Secret, or the whole address</span>
            <input
              name="secret"
              type="password"
              required
              autofocus
              autocomplete="off"
              aria-invalid=${Boolean(unlocking.error)}
            />
          </label>
          ${errorText(unlocking.error)}
          <p class="supporting">
            The secret is also in the file
            <span class="path">console-secret</span>, in the server's data
            folder.
          </p>
          ${submitButton('Unlock', unlocking)}
        </form>
      </div>
    </div>
  </main>
`;
