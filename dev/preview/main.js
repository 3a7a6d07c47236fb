import { endSlidesWithoutClick } from './endSlidesWithoutClick';
import './preview.css';

const LARGER_THAN_A_PHONE = '(min-width: 600px) and (min-height: 600px)';

// The frame is an iframe so that the app measures a phone-sized window.
function showPhoneFrame() {
  document.body.replaceChildren(document.getElementById('desk').content);
  document.querySelector('button').addEventListener('click', () => {
    document.querySelector('iframe').classList.toggle('turned');
  });
}

const isTablet = new URLSearchParams(location.search).has('tablet');

if (!isTablet && window.matchMedia(LARGER_THAN_A_PHONE).matches) {
  showPhoneFrame();
} else {
  endSlidesWithoutClick();
  import('./startApp').then(({ startApp }) => startApp());
}
