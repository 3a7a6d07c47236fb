export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Opens a screen from the avatar's menu. */
export async function openFromMenu(page, name) {
  await button(page, 'Menu').click();
  await button(page, name).click();
}

export async function openSegment(page, name) {
  await tab(page, 'Library').click();
  await tab(page, name).click();
}

/** Opens a title's Detail from a segment of the Library. */
export async function openDetail(page, title, segment = 'Movies') {
  await openSegment(page, segment);
  await button(page, new RegExp(`^${title},`)).click();
}

/** Taps a download button, and takes the quality that is offered. */
export async function download(page, buttonName = 'Download') {
  await button(page, buttonName).click();
  await button(page.getByRole('dialog'), 'Download').click();
}

export const untilOffline = page =>
  page.getByText('Offline — showing downloads').waitFor();
