/* eslint-env browser */

/** Runs in the page. Describes each control that has no name, or is under 44 points. */
export function findFlawedControls() {
  const MIN_TARGET = 44;
  const ROLES = [
    'button',
    'tab',
    'radio',
    'checkbox',
    'switch',
    'slider',
    'link',
  ];
  const controls = document.querySelectorAll(
    ['input', 'textarea', ...ROLES.map(role => `[role=${role}]`)].join(),
  );

  function flawOf(control) {
    const name = control.ariaLabel || control.innerText.trim();
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!name) {
      return `A ${control.role ?? control.localName} has no name`;
    }
    return (
      Math.min(width, height) < MIN_TARGET && `${name} is ${width} × ${height}`
    );
  }

  return [...controls]
    .filter(control => !control.closest('[aria-hidden=true]'))
    .filter(control => control.checkVisibility())
    .map(flawOf)
    .filter(Boolean);
}
