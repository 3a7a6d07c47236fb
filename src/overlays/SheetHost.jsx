import { useEffect } from 'react';
import { useStore } from '../hooks/useStore';
import {
  clearSheets,
  removeSheet,
  sheetStore,
  topSheetOf,
} from '../stores/sheets';
import { timings } from '../theme/motion';
import { OverMedia } from '../theme/ThemeProvider';
import { SheetFrame } from './SheetFrame';

function HostedSheet({ sheet, isOnTop }) {
  const { id, Component, props, overMedia, tall, isClosing } = sheet;

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => removeSheet(id), timings.sheetOut.duration);
    return () => clearTimeout(timer);
  }, [id, isClosing]);

  const framed = (
    <SheetFrame
      isClosing={isClosing}
      isOnTop={isOnTop}
      overMedia={overMedia}
      tall={tall}
    >
      <Component {...props} />
    </SheetFrame>
  );
  return overMedia ? <OverMedia>{framed}</OverMedia> : framed;
}

export function SheetHost() {
  const sheets = useStore(sheetStore);
  const top = topSheetOf(sheets);
  useEffect(() => clearSheets, []);
  return sheets.map(sheet => (
    <HostedSheet key={sheet.id} sheet={sheet} isOnTop={sheet === top} />
  ));
}
