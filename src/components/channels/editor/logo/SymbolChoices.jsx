import capitalize from 'lodash/capitalize';
import { useState } from 'react';
import {
  LOGO_FILLS,
  LOGO_SYMBOLS,
  SYMBOL_LOOK,
} from '../../../../../contract/logos';
import { layout, space } from '../../../../theme/tokens';
import { ChannelLogo } from '../../../guide/ChannelLogo';
import { Disc } from '../../../ui/Disc';
import { LogoOption, LogoOptions } from './LogoOption';
import { firstColorOf } from './logoValue';

const COLORS = Object.keys(LOGO_FILLS);
const SWATCH_SIZE = 28;
const SYMBOL_COLUMNS = 6;
const MAX_SYMBOL_SIZE = 56;

/** Every symbol, shown in the chosen colour, in a space that is `width` wide. */
export function SymbolChoices({ channel, logo, width, onChange }) {
  const [color, setColor] = useState(firstColorOf(channel, logo));
  const fitsOneLine = width >= COLORS.length * layout.minTarget;
  const size = Math.min(width / SYMBOL_COLUMNS - space.md, MAX_SYMBOL_SIZE);

  function chooseColor(chosen) {
    setColor(chosen);
    if (logo?.symbol) {
      onChange({ symbol: logo.symbol, color: chosen });
    }
  }

  return (
    <>
      <LogoOptions label="Colour">
        {COLORS.map(one => (
          <LogoOption
            key={one}
            label={capitalize(one)}
            columns={fitsOneLine ? COLORS.length : COLORS.length / 2}
            radius={SWATCH_SIZE / 2}
            isChosen={one === color}
            onPress={() => chooseColor(one)}
          >
            <Disc size={SWATCH_SIZE} fill={LOGO_FILLS[one]} />
          </LogoOption>
        ))}
      </LogoOptions>
      <LogoOptions label="Symbol">
        {Object.entries(LOGO_SYMBOLS).map(([symbol, label]) => (
          <LogoOption
            key={symbol}
            label={label}
            columns={SYMBOL_COLUMNS}
            radius={size * SYMBOL_LOOK.cornerShare}
            isChosen={symbol === logo?.symbol}
            onPress={() => onChange({ symbol, color })}
          >
            <ChannelLogo channel={{ logo: { symbol, color } }} size={size} />
          </LogoOption>
        ))}
      </LogoOptions>
    </>
  );
}
