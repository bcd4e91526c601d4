import { parseOccasionId } from '@kissmile/core';
import { memo } from 'react';
import {
  AnniversaryScene,
  BirthdayScene,
  BottleScene,
  ThanksScene,
  ValentinesScene,
} from './scenes.jsx';

// Like printed cards, these keep their colours in dark mode and in every theme.
export const CARD_DESIGNS = {
  thanks: {
    Scene: memo(ThanksScene),
    paperColor: '#FFFAF3',
    headingColor: '#B8264F',
    textColor: '#4A3038',
  },
  bottle: {
    Scene: memo(BottleScene),
    paperColor: '#FBF1D9',
    headingColor: '#17607A',
    textColor: '#3F3626',
  },
  valentines: {
    Scene: memo(ValentinesScene),
    paperColor: '#FFF1F4',
    headingColor: '#A81543',
    textColor: '#4D2231',
  },
  birthday: {
    Scene: memo(BirthdayScene),
    paperColor: '#FBF8FF',
    headingColor: '#6541CF',
    textColor: '#372C55',
  },
  anniversary: {
    Scene: memo(AnniversaryScene),
    paperColor: '#FBF9EF',
    headingColor: '#14584A',
    textColor: '#2C3A35',
  },
};

/** Returns the key in `CARD_DESIGNS` for `card`. */
export function getDesignName({ kind, occasion }) {
  if (kind !== 'holiday') return kind;
  const occasionKind = parseOccasionId(occasion).kind;
  return occasionKind === 'event' ? 'anniversary' : occasionKind;
}
