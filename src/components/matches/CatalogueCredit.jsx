import { IMDB_CREDIT } from '../../../contract/wording/importProducts';
import { Txt } from '../ui/Txt';

export function CatalogueCredit({ style }) {
  return (
    <Txt variant="caption" color="textHint" style={style}>
      {IMDB_CREDIT}
    </Txt>
  );
}
