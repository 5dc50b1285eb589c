export interface RepairSpec {
  label: string;
  /** What it does, for someone who has never mastered anything. */
  hint: string;
}

/** What Auto Wash does beyond the nine controls, in signal order. */
export const REPAIRS = {
  clipping: { label: 'Clipping repair', hint: 'Rebuilds the tops that were cut off' },
  channels: { label: 'Channel repair', hint: 'Puts the sound in both ears, in phase' },
  hum: { label: 'Hum removal', hint: 'Takes out mains hum and buzz' },
  pops: { label: 'Pop removal', hint: 'Softens thumps and stray clicks' },
  noise: { label: 'Noise reduction', hint: 'Lowers the background behind a voice' },
  levelling: { label: 'Voice levelling', hint: 'Brings quiet and loud speakers together' },
  passages: { label: 'Passage repair', hint: 'Eases each marked passage, and leaves the rest alone' },
} as const satisfies Record<string, RepairSpec>;

export type RepairId = keyof typeof REPAIRS;

export const REPAIR_IDS = Object.keys(REPAIRS) as RepairId[];

/** The repairs that analysis calls for. */
export function repairsFor({ issues }: { issues: readonly { repair: RepairId | null }[] }): RepairId[] {
  return REPAIR_IDS.filter((id) => issues.some(({ repair }) => repair === id));
}
