const dayOf = clip =>
  (clip.takenAt ?? clip.addedAt).slice(0, 'YYYY-MM-DD'.length);

/** A list of clips as the lines of a grid: `{ key, day }`, then `{ key, clips }`. */
export function linesByDay(clips, columns) {
  const lines = [];
  clips.forEach((clip, index) => {
    const day = dayOf(clip);
    if (index === 0 || day !== dayOf(clips[index - 1])) {
      lines.push({ key: `${day} ${clip.id}`, day });
    }
    const line = lines[lines.length - 1];
    if (line.clips?.length < columns) {
      line.clips.push(clip);
    } else {
      lines.push({ key: clip.id, clips: [clip] });
    }
  });
  return lines;
}
