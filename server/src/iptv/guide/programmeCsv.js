export const COPY_PROGRAMMES = `copy iptv_programmes
  (guide_id, listing_no, starts_at, ends_at, title, subtitle, description)
  from stdin (format csv)`;

const cell = text => (text ? `"${text.replaceAll('"', '""')}"` : '');

/** A programme as COPY_PROGRAMMES reads it. */
export function csvLineOf(guideId, programme) {
  const { listingNo, start, end, title, subtitle, description } = programme;
  const texts = `${cell(title)},${cell(subtitle)},${cell(description)}`;
  return `${guideId},${listingNo},${start},${end ?? ''},${texts}\n`;
}
