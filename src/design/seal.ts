const SCALLOPS = 20;

const rim = Array.from({ length: SCALLOPS + 1 }, (_, index) => {
  const angle = (index / SCALLOPS) * 2 * Math.PI;
  return `${(50 + 45 * Math.sin(angle)).toFixed(2)} ${(50 - 45 * Math.cos(angle)).toFixed(2)}`;
});

const circle = (radius: number) =>
  `M${50 - radius} 50a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

const LEFT_PAGE = 'M48.4 39.5C43 35.4 36.5 34.6 29 35.6V61.4C36.5 60.4 43 61.4 48.4 65.5Z';
const RIGHT_PAGE = 'M51.6 39.5C57 35.4 63.5 34.6 71 35.6V61.4C63.5 60.4 57 61.4 51.6 65.5Z';

/** Sealbook's mark, an open book in a notary's seal, as one even-odd path. */
export const SEAL_PATH = `M${rim.join('A8.4 8.4 0 0 1 ')}Z${circle(37)}${circle(35)}${LEFT_PAGE}${RIGHT_PAGE}`;
export const SEAL_VIEW_BOX = '0 0 100 100';
