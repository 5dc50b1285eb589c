// An AudioEngine for tests, with no codec or kernel: its readings are fixed, and its outputs are copies.
import { planExport } from '../export/plan';
import { storableTags } from '../export/tags';
import { PauseGate } from '../job';
import { STAND_IN_ANALYSIS, STAND_IN_SOURCE, standInReport } from './standInReport';
import type { TrackReport } from '../model/analysis';
import type { ChainControls } from '../model/controls';
import type { AnalyzeRequest, AudioEngine, EngineCall, JobOptions, JobStage, MeasureRequest } from '../model/engine';
import { cancellation, readFailure } from '../model/errors';
import { EXPORT_FORMATS, type EncodeRequest, type EncodeResult, type Measurement } from '../model/export';
import type {
  Excerpt,
  ExcerptRequest,
  MasterFigures,
  PlayableCopy,
  PlayableCopyRequest,
  RenderRequest,
  RenderResult,
} from '../model/render';
import type { SourceInfo } from '../model/source';

function onTarget({ targetLufs, ceilingDbtp }: ChainControls): MasterFigures & { lufs: number } {
  const untouched = { limiterMaxDb: 0, limiterShare: 0, stoppedShort: false };
  return { lufs: targetLufs, truePeakDbtp: ceilingDbtp - 0.5, iterations: 1, gainDb: targetLufs + 9, ...untouched };
}

export class StandInEngine implements AudioEngine {
  /** Every call so far, in order. */
  readonly calls: { call: EngineCall; file: string }[] = [];
  /** What `probe` and `analyze` answer. A test may replace either. */
  source = STAND_IN_SOURCE;
  analysis = STAND_IN_ANALYSIS;
  /** Laid over what `measure` answers, to make a verification warn or fail. */
  measured: Partial<Measurement> = {};

  private readonly pause = new PauseGate();
  private readonly holds = new Map<EngineCall, PauseGate>();
  private readonly failures = new Map<EngineCall, Error>();
  private readonly exports = new Map<string, Measurement>();

  /** `copy` copies a file in whatever storage the test uses. */
  constructor(private readonly copy: (from: string, to: string) => Promise<void>) {}

  /** The next such call rejects, and writes nothing. */
  failNext(call: EngineCall, error: Error = readFailure()): void {
    this.failures.set(call, error);
  }

  /** Such calls wait halfway, where they can be cancelled, until the returned function is called. */
  hold(call: EngineCall): () => void {
    const gate = new PauseGate();
    gate.setPaused(true);
    this.holds.set(call, gate);
    return () => gate.setPaused(false);
  }

  setPaused(paused: boolean): void {
    this.pause.setPaused(paused);
  }

  async probe(file: string, _request: unknown, options?: JobOptions): Promise<SourceInfo> {
    await this.run('probe', 'analyzing', file, options);
    return this.source;
  }

  async analyze(file: string, { content = 'music' }: AnalyzeRequest, options?: JobOptions): Promise<TrackReport> {
    await this.run('analyze', 'analyzing', file, options);
    return standInReport(this.source, content, this.analysis);
  }

  async render(
    file: string,
    { profile, controls, output }: RenderRequest,
    options?: JobOptions,
  ): Promise<RenderResult> {
    await this.run('render', 'rendering', file, options);
    if (output !== null) await this.copy(file, output);
    const figures = onTarget(controls);
    const { lufs, truePeakDbtp } = figures;
    const after = { ...profile.analysis, integratedLufs: lufs, truePeakDbtp, lowMidEnergyRatio: 0.25 };
    return {
      ...figures,
      matchGainDb: (profile.analysis.integratedLufs ?? lufs) - lufs,
      after: standInReport(profile.source, profile.content, after),
    };
  }

  async renderExcerpt(file: string, request: ExcerptRequest, options?: JobOptions): Promise<Excerpt> {
    const { profile, span, recipe, removedBy, output } = request;
    await this.run('renderExcerpt', 'rendering', file, options);
    await this.copy(file, output);
    const after = recipe && !removedBy ? onTarget(recipe.controls) : null;
    const sourceLufs = profile.analysis.integratedLufs;
    const endMs = Math.min(span.endMs, profile.source.durationMs);
    return {
      span: { ...span, endMs },
      gainDb: after?.gainDb ?? 0,
      matchGainDb: after && sourceLufs !== null ? sourceLufs - after.lufs : 0,
      passageLufs: { stepMs: endMs - span.startMs, values: [after?.lufs ?? sourceLufs] },
      isSilent: false,
    };
  }

  async copyPlayable(file: string, { output }: PlayableCopyRequest, options?: JobOptions): Promise<PlayableCopy> {
    await this.run('copyPlayable', 'copying', file, options);
    await this.copy(file, output);
    return { gainDb: 0 };
  }

  async encode(file: string, request: EncodeRequest, options?: JobOptions): Promise<EncodeResult> {
    await this.run('encode', 'encoding', file, options);
    await this.copy(file, request.output);
    const { source } = request.profile;
    const plan = planExport(source, request);
    const { sampleRate, channels, frames, estimatedBytes } = plan;
    const { aiNote, ...tags } = storableTags(request.metadata);
    const figures = onTarget(request.controls);
    this.exports.set(request.output, {
      ...this.measurementOf({
        ...source,
        format: EXPORT_FORMATS[plan.format].extension,
        codec: EXPORT_FORMATS[plan.format].codec,
        ...{ sampleRate, channels, frames, sizeBytes: estimatedBytes, audioBytes: estimatedBytes, notices: [] },
        tags: { ...STAND_IN_SOURCE.tags, ...tags, comment: aiNote, artwork: source.tags.artwork },
      }),
      integratedLufs: figures.lufs,
      truePeakDbtp: figures.truePeakDbtp,
    });
    return { ...figures, plan, encodes: 1 };
  }

  /** An export measures as what was asked of it, also after a move: the newest one answers for an unknown path. */
  async measure(file: string, _request: MeasureRequest, options?: JobOptions): Promise<Measurement> {
    await this.run('measure', 'verifying', file, options);
    const known = this.exports.get(file) ?? [...this.exports.values()].pop();
    return { ...(known ?? this.measurementOf(this.source)), ...this.measured };
  }

  private measurementOf(source: SourceInfo): Measurement {
    const { integratedLufs, truePeakDbtp, correlation, silenceLeadMs, silenceTailMs } = this.analysis;
    const sound = { channels: source.channels, correlation, silenceLeadMs, silenceTailMs, issues: [] };
    const match = { linesUp: true, shiftMs: 0, differences: [], dropouts: [] };
    return { source, integratedLufs, truePeakDbtp, clippedSamples: 0, sound, match };
  }

  private async run(call: EngineCall, stage: JobStage, file: string, options: JobOptions = {}): Promise<void> {
    this.calls.push({ call, file });
    options.onProgress?.({ stage, fraction: 0.5 });
    await this.holds.get(call)?.pass(options.signal);
    await this.pause.pass(options.signal);
    if (options.signal?.aborted) throw cancellation();
    const failure = this.failures.get(call);
    this.failures.delete(call);
    if (failure) throw failure;
  }
}
