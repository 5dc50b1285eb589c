import type { IssueType } from 'audio-engine';

import type { PaletteColor } from './palette';
import type { SymbolName } from './symbols';

export interface IssueStyle {
  name: string;
  color: PaletteColor;
  symbol: SymbolName;
}

export const ISSUE_STYLES: Record<IssueType, IssueStyle> = {
  clipping: { name: 'Clipping', color: 'red', symbol: 'clipping' },
  harshness: { name: 'Harshness', color: 'orange', symbol: 'harshness' },
  mud: { name: 'Mud', color: 'brown', symbol: 'mud' },
  sibilance: { name: 'Sibilance', color: 'purple', symbol: 'sibilance' },
  noise: { name: 'Noise', color: 'green', symbol: 'noise' },
  peaks: { name: 'Peaks', color: 'pink', symbol: 'peaks' },
  stereo: { name: 'Stereo', color: 'teal', symbol: 'stereo' },
  loudness: { name: 'Loudness', color: 'indigo', symbol: 'loudness' },
  headroom: { name: 'Headroom', color: 'pink', symbol: 'headroom' },
  silence: { name: 'Silence', color: 'grey', symbol: 'silence' },
};
