// Bundled and run in the browser: reads a file with the engine's readers and the system's AAC decoder.
import { decodeOnPage } from 'audio-engine/formats/aac/decodeOnPage';
import { systemAac } from 'audio-engine/formats/aac/systemAac';
import { TrackStore } from 'audio-engine/formats/trackStore';
import { MemoryFiles } from 'audio-engine/testing/memoryFiles';

import { summarize } from './summary';

export async function read(url: string) {
  const files = new MemoryFiles();
  files.contents.set('file', new Uint8Array(await (await fetch(url)).arrayBuffer()));
  let pageRuns = 0;
  const aac = systemAac((adts, sampleRate) => {
    pageRuns++;
    return decodeOnPage(adts, sampleRate);
  });
  return { ...(await summarize(new TrackStore(files, aac), 'file')), pageRuns };
}
