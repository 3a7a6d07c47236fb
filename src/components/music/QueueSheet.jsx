import { useContext, useEffect, useRef } from 'react';
import { useMusic } from '../../hooks/useMusic';
import { closeAllSheets } from '../../stores/sheets';
import { borrowFocus } from '../ui/screenReaderFocus';
import { SheetFrameContext } from '../ui/SheetFrameContext';
import { Queue } from './Queue';

export function QueueSheet() {
  const frame = useContext(SheetFrameContext);
  const heading = useRef(null);
  const isEmpty = useMusic(now => now.entries.length === 0);

  useEffect(() => borrowFocus(heading.current), []);
  useEffect(() => frame.setIsScrollable(true), [frame]);
  useEffect(() => {
    if (isEmpty) {
      closeAllSheets();
    }
  }, [isEmpty]);

  return <Queue screenShare={0.6} headingRef={heading} />;
}
