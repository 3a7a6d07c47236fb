import { View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { Press } from '../ui/Press';
import { CellFace, FACTS_FROM_WIDTH, placeOfCell } from './CellFace';
import { Line } from './Lines';

/** A break, or time off the air. It has no surface, so that it is not taken for a programme. */
export function GapCell({ title, caption, onPress, ...faceProps }) {
  const place = placeOfCell(faceProps);
  const face = (
    <CellFace {...faceProps}>
      <Line color="textHint">{title}</Line>
      {Boolean(caption) && faceProps.width >= FACTS_FROM_WIDTH && (
        <Line color="textHint">{caption}</Line>
      )}
    </CellFace>
  );

  return onPress ? (
    <Press
      feedback="row"
      label={joinSpoken(title, caption)}
      onPress={onPress}
      style={place}
    >
      {face}
    </Press>
  ) : (
    <View style={place}>{face}</View>
  );
}
