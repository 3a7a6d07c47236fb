import { api } from './api.js';
import { mount } from './drawing.js';
import { frame } from './frame.js';
import { closeDialogs } from './parts/dialog.js';
import { takeSecretFromAddress } from './secret.js';
import { sections } from './sections/sections.js';
import { steps } from './setup/steps.js';
import { unlockPage } from './unlock.js';
import { keepFresh, show, shown } from './view.js';

async function start() {
  takeSecretFromAddress();
  const overview = await api.get('overview').catch(() => null);
  const isFirstRun = overview?.hasEverPaired === false;
  const places = isFirstRun ? [...steps, ...sections] : sections;

  function showNamedPlace() {
    const place =
      places.find(({ id }) => `#${id}` === location.hash) ?? places[0];
    document.title = `${place.title} · Porchlight`;
    return show(place);
  }

  window.addEventListener('hashchange', () => {
    closeDialogs();
    showNamedPlace();
    document.querySelector('main').focus({ preventScroll: true });
  });
  showNamedPlace();
  mount(document.getElementById('page'), () =>
    shown.needsSecret ? unlockPage() : frame(shown),
  );
  keepFresh();
}

start();
