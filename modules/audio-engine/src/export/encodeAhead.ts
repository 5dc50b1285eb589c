// On a phone, an export takes far longer to reach the disk than to be made. So it is measured in memory while it is on
// its way, and that measurement stands only if the system's checksum of the saved file is then that of those bytes.
import { encodeTrack, type EnginePorts } from './encodeTrack';
import { HeldFile } from './heldFile';
import { planExport } from './plan';
import type { Track } from '../formats/track';
import { TrackStore } from '../formats/trackStore';
import type { Job } from '../job';
import type { JobProgress } from '../model/engine';
import { isRefusal } from '../model/errors';
import type { EncodeRequest, EncodeResult } from '../model/export';
import type { FilePorts } from '../ports';
import { measureTrack } from '../verify/measureTrack';

/** Six minutes of 24-bit stereo at 44.1 kHz. iOS also holds the whole file in memory to take its checksum. */
const MOST_HELD_BYTES = 96 * 2 ** 20;

/** Encodes, and where the host and the file's size allow it, also measures. */
export async function encodeAhead(
  source: Track,
  request: EncodeRequest,
  { files, aac }: EnginePorts,
  job: Job,
): Promise<EncodeResult> {
  const { output, measures, profile } = request;
  if (!measures || !files.md5Of || planExport(profile.source, request).estimatedBytes > MOST_HELD_BYTES) {
    return encodeTrack(source, request, { files, aac }, job);
  }

  let held!: HeldFile;
  let shown = 0;
  let latest: JobProgress = { stage: 'encoding', fraction: 0 };
  // What shows is how much has reached the disk, until all has.
  const behind = job.reporting((progress) => {
    const { stage, fraction } = (latest = progress);
    if (stage === 'tuning' || (stage === 'verifying' && held.sentShare === 1)) return progress;
    shown = Math.max(shown, held.sentShare * (stage === 'encoding' ? fraction : 1));
    return { stage: 'encoding', fraction: shown };
  });
  const inMemory: FilePorts = {
    remove: (path) => files.remove(path),
    open: async () => held,
    async create(path) {
      [shown, latest] = [0, { stage: 'encoding', fraction: 0 }];
      return (held = new HeldFile(await files.create(path), () => behind.checkpoint(latest)));
    },
  };

  const encoded = await encodeTrack(source, request, { files: inMemory, aac }, behind);
  let undo = (): Promise<void> => held.discard();
  try {
    const measurement = await new TrackStore(inMemory, aac)
      .useFresh(output, (track) => measureTrack(track, source, behind, measures))
      // Whoever then measures the file on disk meets the same refusal.
      .catch((error: unknown) => (isRefusal(error) ? undefined : Promise.reject(error)));
    const md5 = await held.md5();
    await held.save();
    undo = () => files.remove(output);
    await job.checkpoint({ stage: 'verifying', fraction: 1 });
    return (await files.md5Of(output)) === md5 ? { ...encoded, measurement } : encoded;
  } catch (error) {
    await undo();
    throw error;
  }
}
