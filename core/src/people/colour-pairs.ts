export const FREE_COLOUR_PAIR_IDS = ['navy', 'pine', 'rust', 'violet'] as const;

/** A solid for trips and a tint for home, each with the colour of the label on it. */
export interface PairShades {
  solid: string;
  solidLabel: string;
  tint: string;
  tintLabel: string;
}

export interface ColourPair {
  id: string;
  name: string;
  free: boolean;
  light: PairShades;
  dark: PairShades;
}

/** A deep and a pale shade for each pair. None is amber, which marks crossings. */
const HUES: Record<string, [deep: string, pale: string]> = {
  navy: ['#2C5B8E', '#9BBBE0'],
  pine: ['#1F7367', '#7CC7BA'],
  rust: ['#A8502F', '#E5A287'],
  violet: ['#6C4C9F', '#B9A2E0'],
  cherry: ['#B02342', '#F294A8'],
  coral: ['#B9453C', '#F7A79E'],
  canyon: ['#A3500A', '#F5B183'],
  cocoa: ['#6F4A36', '#CDAB97'],
  dune: ['#75643F', '#D3C6A6'],
  olive: ['#626B1C', '#C0C97C'],
  lime: ['#47750F', '#B1DB7A'],
  fern: ['#2B7637', '#92D19B'],
  forest: ['#1E4D35', '#84B59A'],
  jade: ['#087751', '#6FDDB2'],
  sage: ['#546E5E', '#B4CBBB'],
  reef: ['#04727F', '#6CD3DE'],
  fjord: ['#1C4E5E', '#8AB7C6'],
  sky: ['#0F6CA6', '#86CBF5'],
  cobalt: ['#2455C9', '#97B5FA'],
  midnight: ['#252E63', '#9FA7D6'],
  iris: ['#5049C0', '#B0ACF7'],
  heather: ['#73618A', '#CDBFDE'],
  orchid: ['#9038A8', '#DDA0EC'],
  fuchsia: ['#B0247E', '#F39BD2'],
  rose: ['#A34B68', '#EDB2C5'],
  wine: ['#702540', '#D394A9'],
  storm: ['#4E6178', '#AEBDCF'],
  charcoal: ['#363A41', '#BFC2C7'],
};

function mix(colour: string, other: string, shareOfOther: number): string {
  const channels = [1, 3, 5].map((at) => {
    const [from, to] = [colour, other].map((hex) => parseInt(hex.slice(at, at + 2), 16)) as [number, number];
    return Math.round(from + (to - from) * shareOfOther);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export const COLOUR_PAIRS: readonly ColourPair[] = Object.entries(HUES).map(([id, [deep, pale]]) => ({
  id,
  name: id[0]!.toUpperCase() + id.slice(1),
  free: FREE_COLOUR_PAIR_IDS.some((freeId) => freeId === id),
  light: {
    solid: deep,
    solidLabel: '#FFFFFF',
    tint: mix(mix(deep, pale, 0.8), '#FFFFFF', 0.72),
    tintLabel: mix(deep, '#000000', 0.12),
  },
  dark: {
    solid: pale,
    solidLabel: '#121417',
    tint: mix(mix(deep, pale, 0.2), '#1B1E22', 0.75),
    tintLabel: pale,
  },
}));

const byId = new Map(COLOUR_PAIRS.map((pair) => [pair.id, pair]));

/** An id that this version does not know gets the first pair. */
export const colourPair = (id: string): ColourPair => byId.get(id) ?? COLOUR_PAIRS[0]!;
