import { useEffect, useState } from 'react';

import { renderRemoved, type Removed } from '@/src/actions/listen';
import { explainFailure } from '@/src/actions/rules/failure';
import { ComparePlayer } from '@/src/audio/player/comparePlayer';
import { openExpoSound } from '@/src/audio/player/expoSound';
import { removalPassage } from '@/src/audio/player/listening';
import { formatLevel, formatTime, lengthOf, type Card, type Span } from 'audio-engine';

import { usePlayback, usePlayer } from './usePlayer';

export interface RemovedSound {
  /** It is being made, or is playing. */
  isOn: boolean;
  /** What is being heard, or why nothing was; `null` before the first try. */
  text: string | null;
  toggle(): void;
}

function describeRemoved({ take, listeningGainDb }: Removed, { startMs, endMs }: Span): string {
  const range = `${formatTime(startMs)}–${formatTime(endMs)}`;
  if (!take) return `Nothing was taken out at ${range}. Move the playhead to try another place.`;
  const turned = `, turned ${listeningGainDb > 0 ? 'up' : 'down'} ${formatLevel(Math.abs(listeningGainDb), 'dB', 0)}`;
  return `Only what was taken out at ${range}${Math.abs(listeningGainDb) < 0.5 ? '' : turned}.`;
}

/** "Hear what was removed" for one card; `null` where no cut or repair treated it. One sound plays at a time. */
export function useRemovedSound({ key, issue, removedBy }: Card): RemovedSound | null {
  const { playlist, solo, endSolo, positionMs } = usePlayer();
  const { soloed } = usePlayback();
  const [text, setText] = useState<string | null>(null);
  const span = soloed?.key === key ? soloed.span : null;
  const { sourceUri, report, render } = playlist ?? {};
  const recipe = render?.recipe;

  useEffect(() => {
    if (!span || !removedBy || !sourceUri || !report || !recipe) return undefined;
    const controller = new AbortController();
    const end = (problem: string | null = null): void => {
      if (controller.signal.aborted) return;
      if (problem) setText(problem);
      endSolo(key);
    };
    const player = new ComparePlayer(openExpoSound, lengthOf(span), {
      onState: ({ playing, problem }) => playing || end(problem),
    });
    const made = renderRemoved({ sourceUri, report }, { recipe, removedBy, span }, controller.signal);
    made.then(
      (removed) => {
        if (controller.signal.aborted) return;
        setText(describeRemoved(removed, span));
        if (!removed.take) return end();
        player.setSources([removed.take]);
        player.play();
      },
      (error: unknown) => end(explainFailure(error)),
    );
    return () => {
      end();
      controller.abort();
      player.close();
      made.then(({ discard }) => discard()).catch(() => {});
    };
  }, [endSolo, key, recipe, removedBy, report, sourceUri, span]);

  if (!removedBy || !report) return null;
  return {
    isOn: span !== null,
    text,
    toggle: () => (span ? endSolo(key) : solo(key, removalPassage(issue, report, positionMs()))),
  };
}
