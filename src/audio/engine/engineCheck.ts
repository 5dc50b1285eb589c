// The engine's part of "Check audio engine": real jobs on generated signals, on this device.
import type { CheckLine } from '@/src/reports/report';
import type { AppPath } from '@/src/storage/files/appFiles';
import type { ExportFormat, JobOptions, Recipe, RepairId, TrackProfile, Verdict } from 'audio-engine';
import {
  diagnosisOf,
  EXPORT_FORMAT_IDS,
  EXPORT_FORMATS,
  exportAndVerify,
  formatBytes,
  profileOf,
  recipeFor,
  REPAIR_IDS,
  REPAIRS,
} from 'audio-engine';
import { TEST_TONE, TONE_CLIPS, type TestSignal, type ToneClip } from 'audio-engine/worker/protocol';

import { appEngine, hostTrouble } from './appEngine';

const METADATA = { title: 'Engine check', artist: 'Audio Cleanup Mastering', explicit: false, aiNote: '' };
const VERDICT_WORDS: Record<Verdict, string> = { pass: 'Passed', warn: 'Warning', fail: 'Failed' };
const LOUDNESS_TOLERANCE_LU = 0.5;
/** One packet of a lossy codec. */
const LENGTH_TOLERANCE_MS = 30;

type Finding = Omit<CheckLine, 'label'>;

interface Wash {
  file: AppPath;
  profile: TrackProfile;
  recipe: Recipe;
  /** The repairs whose fault measures no better afterwards. */
  ineffective: RepairId[];
  seconds: number;
}

const found = (verdict: Verdict, detail?: string): Finding => ({ value: VERDICT_WORDS[verdict], verdict, detail });

async function timed<Result>(work: () => Promise<Result>): Promise<[result: Result, seconds: number]> {
  const start = performance.now();
  return [await work(), (performance.now() - start) / 1000];
}

class EngineCheck {
  constructor(
    private readonly folder: AppPath,
    private readonly options: JobOptions,
  ) {}

  /** One part that fails should not hide that the others work. */
  async line(label: string, check: () => Promise<Finding>): Promise<CheckLine> {
    try {
      return { label, ...(await check()) };
    } catch (error) {
      if (this.options.signal?.aborted || !(error instanceof Error)) throw error;
      return { label, ...found('fail', error.message) };
    }
  }

  async wash(signal: TestSignal): Promise<Wash> {
    const file = await this.write(signal);
    const [wash, seconds] = await timed(async () => {
      const profile = profileOf(await appEngine.analyze(file, {}, this.options));
      const recipe = recipeFor(profile);
      const result = await appEngine.render(file, { profile, ...recipe, output: null }, this.options);
      const { cards } = diagnosisOf(profile, { ...result, recipe });
      const ineffective = cards.flatMap(({ repair, outcome }) => (repair && outcome === 'unchanged' ? [repair] : []));
      return { file, profile, recipe, ineffective };
    });
    return { ...wash, seconds };
  }

  async export({ file, profile, recipe }: Wash, format: ExportFormat): Promise<Finding> {
    const output = `${this.folder}/${format}.${EXPORT_FORMATS[format].extension}`;
    const request = { profile, ...recipe, format, rate: 'keep', stereo: false, metadata: METADATA, output } as const;
    const { overall, summary } = (await exportAndVerify(appEngine, file, request, this.options)).verification;
    return found(overall, overall === 'pass' ? undefined : summary);
  }

  async decoder(clip: ToneClip): Promise<Finding> {
    await this.readTone(await this.write(clip), TEST_TONE.clipMs);
    return found('pass');
  }

  async repairs(song: Wash): Promise<Finding> {
    const washes = [song, await this.wash('voice')];
    const named = (ids: RepairId[]): string =>
      REPAIR_IDS.filter((id) => ids.includes(id))
        .map((id) => REPAIRS[id].label)
        .join(', ');
    const ineffective = named(washes.flatMap((wash) => wash.ineffective));
    if (ineffective) return found('fail', `No effect was measured from: ${ineffective}.`);
    return found('pass', `${named(washes.flatMap(({ recipe }) => recipe.repairs))}.`);
  }

  /** It is larger than the engine's cache, so it is streamed as an hour's recording is. */
  async longFile(): Promise<Finding> {
    const [file, writeSeconds] = await timed(() => this.write('long-tone'));
    const [{ source }, readSeconds] = await timed(() => this.readTone(file, TEST_TONE.longMs));
    const speed = (seconds: number): string => `${formatBytes(source.sizeBytes / seconds)}/s`;
    const speeds = `${formatBytes(source.sizeBytes)}, written at ${speed(writeSeconds)} and analyzed at ${speed(readSeconds)}.`;
    const trouble = hostTrouble();
    return trouble ? found('warn', `${speeds} ${trouble}`) : found('pass', speeds);
  }

  private async write(signal: TestSignal): Promise<AppPath> {
    // The engine goes by a file's bytes. Only the song is given to the system's player, which goes by its extension.
    const file = `${this.folder}/${signal}.wav`;
    await appEngine.synthesize(file, signal, this.options);
    return file;
  }

  private async readTone(file: AppPath, durationMs: number): Promise<TrackProfile> {
    const report = await appEngine.analyze(file, {}, this.options);
    const lufs = report.analysis.integratedLufs ?? -Infinity;
    if (Math.abs(report.source.durationMs - durationMs) > LENGTH_TOLERANCE_MS)
      throw new Error(`A tone of ${durationMs} ms was read as ${report.source.durationMs} ms.`);
    if (Math.abs(lufs - TEST_TONE.lufs) > LOUDNESS_TOLERANCE_LU)
      throw new Error(`A tone at ${TEST_TONE.lufs} LUFS was read at ${lufs.toFixed(1)} LUFS.`);
    return report;
  }
}

/** Works in `folder`, which the caller removes. `checkPlayer` is given a song that the system can play. */
export async function checkEngine(
  folder: AppPath,
  checkPlayer: (song: AppPath, durationMs: number) => Promise<CheckLine[]>,
  options: JobOptions = {},
): Promise<CheckLine[]> {
  const check = new EngineCheck(folder, options);
  const song = await check.wash('song');
  const { durationMs } = song.profile.source;
  const speed = Number((durationMs / 1000 / song.seconds).toPrecision(2));
  const lines: CheckLine[] = [{ label: 'Engine speed', value: `${speed}× real time`, verdict: null }];
  for (const format of EXPORT_FORMAT_IDS)
    lines.push(await check.line(EXPORT_FORMATS[format].label, () => check.export(song, format)));
  for (const [clip, name] of Object.entries(TONE_CLIPS))
    lines.push(await check.line(`${name} decoder`, () => check.decoder(clip as ToneClip)));
  lines.push(await check.line('Repairs', () => check.repairs(song)));
  lines.push(...(await checkPlayer(song.file, durationMs)));
  lines.push(await check.line('Long file', () => check.longFile()));
  return lines;
}
