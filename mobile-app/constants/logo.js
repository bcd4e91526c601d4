/** The mark, on a 100 by 100 grid: a heart as a map pin, over a road that curves like a smile. */
export const LOGO = {
  heart:
    'M50 60C41 52 27 43.5 27 30.5 27 23 32.5 18 39 18c4.7 0 8.7 2.6 11 6.5C52.3 20.6 56.3 18 61 18c6.5 0 12 5 12 12.5C73 43.5 59 52 50 60Z',
  road: 'M17 59c7 12.5 19 19 33 19s26-6.5 33-19',
  roadWidth: 11,
  lineWidth: 2,
  lineDashes: '5 7.3',
};
