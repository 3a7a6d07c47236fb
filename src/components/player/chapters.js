/** The chapter that a position falls in, if any. */
export const chapterAt = (chapters, positionSec) =>
  chapters.filter(chapter => chapter.startSec <= positionSec).pop();
