import { useColorScheme } from 'react-native';

// Names that end in "Ink" are for text, and keep a contrast of 4.5:1 on page, groupedPage and surface.
const LIGHT = {
  page: '#FFFFFF',
  groupedPage: '#F2F2F7',
  /** Dialogs and grouped rows. */
  surface: '#FFFFFF',
  /** A card that lies on the plain page. */
  well: '#F2F2F7',
  chip: '#E5E5EA',
  /** The chosen segment, on `chip`. */
  raised: '#FFFFFF',
  hairline: '#C6C6C8',
  scrim: 'rgba(0, 0, 0, 0.4)',

  ink: '#000000',
  mutedInk: '#65656A',
  blueInk: '#0062CC',
  passInk: '#1C7533',
  warnInk: '#9A5500',
  failInk: '#CC0014',

  /** The playhead, After, and symbols. */
  blue: '#007AFF',
  /** Behind white text, where `blue` falls short of 4.5:1. */
  blueFill: '#0070E0',
  blueTint: 'rgba(0, 122, 255, 0.12)',
  redFill: '#D70015',
  onFill: '#FFFFFF',

  beforeBars: '#B6B6B6',
  waveBand: '#F2F2F2',
  loop: '#FFCC00',

  red: '#FF3B30',
  orange: '#FF9500',
  brown: '#A2845E',
  purple: '#AF52DE',
  pink: '#FF2D55',
  teal: '#30B0C7',
  indigo: '#5856D6',
  green: '#34C759',
  grey: '#8E8E93',
};

export type Palette = typeof LIGHT;
export type PaletteColor = keyof Palette;

const DARK: Palette = {
  page: '#000000',
  groupedPage: '#000000',
  surface: '#1C1C1E',
  well: '#1C1C1E',
  chip: '#2C2C2E',
  raised: '#48484A',
  hairline: '#38383A',
  scrim: 'rgba(0, 0, 0, 0.65)',

  ink: '#FFFFFF',
  mutedInk: '#9D9DA3',
  blueInk: '#409CFF',
  passInk: '#30D158',
  warnInk: '#FF9F0A',
  failInk: '#FF6961',

  blue: '#0A84FF',
  blueFill: '#0070E0',
  blueTint: 'rgba(10, 132, 255, 0.18)',
  redFill: '#D70015',
  onFill: '#FFFFFF',

  beforeBars: '#636366',
  waveBand: '#1C1C1E',
  loop: '#FFD60A',

  red: '#FF453A',
  orange: '#FF9F0A',
  brown: '#AC8E68',
  purple: '#BF5AF2',
  pink: '#FF375F',
  teal: '#40C8E0',
  indigo: '#7D7AFF',
  green: '#30D158',
  grey: '#8E8E93',
};

export const PALETTES = { light: LIGHT, dark: DARK };

export function usePalette(): Palette {
  return PALETTES[useColorScheme() ?? 'light'];
}
