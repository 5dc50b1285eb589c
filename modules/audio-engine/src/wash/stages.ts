// Turns the seven controls ahead of the gain into stages, aimed by what analysis found.
import { deEsser, harshnessCut, mudCut } from './cuts';
import { hasOffset } from './findings';
import type { StageMaker } from './stageMaker';
import { Compressor } from '../dsp/compressor';
import { gentleHighPass, steepHighPass } from '../dsp/filterShape';
import { LowCut } from '../dsp/lowCut';
import type { Rack, Stage } from '../dsp/rack';
import { StereoImage } from '../dsp/stereoImage';
import { CONTROLS } from '../model/controls';
import type { MasterRequest } from '../model/render';

/** Any higher, and it would bend the shape of bass notes. */
const OFFSET_FILTER_HZ = 1;

const lowCut: StageMaker = (rack, profile, { lowCutHz }) => {
  const isOffset = hasOffset(profile);
  if (lowCutHz > CONTROLS.lowCutHz.min) return new LowCut(rack, steepHighPass(lowCutHz, rack.sampleRate), isOffset);
  return isOffset ? new LowCut(rack, [gentleHighPass(OFFSET_FILTER_HZ, rack.sampleRate)], true) : null;
};

const compressor: StageMaker = (
  rack,
  {
    content,
    detail: {
      traits: { pauseLufs, limitingLu },
    },
  },
  { compAmount: amount },
  trackLufs,
) => (amount > 0 ? new Compressor(rack, { amount, content, trackLufs, pauseLufs, limitingLu }) : null);

const stereoImage: StageMaker = (rack, _profile, { stereoWidth, monoBassHz }) =>
  rack.channels === 2 && (stereoWidth !== 1 || monoBassHz > 0) ? new StereoImage(rack, stereoWidth, monoBassHz) : null;

/** In signal order. A control at its neutral value has no stage, and neither has a silent track. */
export function stagesOf(rack: Rack, { profile, controls }: MasterRequest): Stage[] {
  const lufs = profile.analysis.integratedLufs;
  const makers = lufs === null ? [lowCut] : [lowCut, mudCut, harshnessCut, deEsser, compressor, stereoImage];
  return makers.flatMap((make) => make(rack, profile, controls, lufs ?? 0) ?? []);
}
