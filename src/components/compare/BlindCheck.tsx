import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { steadyPassage, type Side } from '@/src/audio/player/listening';
import { Button, ButtonRow } from '@/src/components/common/Button';
import { Dialog } from '@/src/components/common/Dialog';
import { Label } from '@/src/components/common/Label';
import { formatLevel, formatTime, type Span } from 'audio-engine';

import { Segments } from './Segments';
import { useLevelMatch, usePlayback, usePlayer } from './usePlayer';

const LETTERS = ['A', 'B'] as const;
type Letter = (typeof LETTERS)[number];

/** The side that was preferred, or `null` where they sounded the same. */
type Preference = Side | null;

function drawAfterLetter(): Letter {
  return Math.random() < 0.5 ? 'A' : 'B';
}

function headlineOf(pick: Preference): string {
  if (pick === null) return 'You heard no difference';
  return pick === 'after' ? 'You picked After' : 'You picked Before';
}

function adviceOf(picks: Preference[]): string {
  const forAfter = picks.filter((pick) => pick === 'after').length;
  if (picks.length > 1) return `You picked After in ${forAfter} of ${picks.length} rounds.`;
  if (picks[0] === null) return 'The changes are slight here. Try another passage, or headphones.';
  if (picks[0] === 'before') return 'Trust your ears: try Light Polish, or ease off in Controls.';
  return 'One round can be luck, so try a few.';
}

interface ListeningProps {
  afterLetter: Letter;
  passage: Span;
  onNextPassage: () => void;
  onPick: (pick: Preference) => void;
}

function Listening({ afterLetter, passage, onNextPassage, onPick }: ListeningProps): ReactElement {
  const { play, pause, setBlind } = usePlayer();
  const { playing } = usePlayback();
  const offsetDb = Math.abs(useLevelMatch()?.matchGainDb ?? 0);
  const [letter, setLetter] = useState<Letter>('A');
  const [heardBoth, setHeardBoth] = useState(false);
  const sideOf = (choice: Letter): Side => (choice === afterLetter ? 'after' : 'before');

  const side = sideOf(letter);
  useEffect(() => {
    setBlind({ side, passage });
    play();
  }, [passage, play, setBlind, side]);
  useEffect(
    () => () => {
      pause();
      setBlind(null);
    },
    [pause, setBlind],
  );

  const listenTo = (choice: Letter): void => {
    play();
    setLetter(choice);
    if (choice === 'B') setHeardBoth(true);
  };
  return (
    <>
      <Label look="secondary" centered>
        One is Before and one is After. Listen to both, then pick.
      </Label>
      <Label look="footnote" color="mutedInk" centered figures testID="blind-match">
        {`${formatTime(passage.startMs)}–${formatTime(passage.endMs)}, made equally loud by ${formatLevel(offsetDb, 'dB')}`}
      </Label>
      <Segments
        label="Version"
        segments={LETTERS.map((value) => ({ value, label: `Version ${value}` }))}
        value={letter}
        onChange={listenTo}
      />
      <ButtonRow>
        <Button kind="plain" title={playing ? 'Pause' : 'Play'} onPress={playing ? pause : play} />
        <Button kind="plain" title="Next passage" onPress={onNextPassage} />
      </ButtonRow>
      <ButtonRow>
        {LETTERS.map((choice) => (
          <Button
            key={choice}
            title={`${choice} is better`}
            disabled={!heardBoth}
            onPress={() => onPick(sideOf(choice))}
          />
        ))}
      </ButtonRow>
      <Button kind="plain" title="They sound the same" disabled={!heardBoth} onPress={() => onPick(null)} />
    </>
  );
}

function Rounds({ onClose }: { onClose: () => void }): ReactElement {
  const { playlist, positionMs, durationMs } = usePlayer();
  const { loop, looping } = usePlayback();
  const passageFrom = (fromMs: number): Span =>
    playlist?.render
      ? steadyPassage(playlist.report, playlist.render.after, fromMs)
      : { startMs: 0, endMs: durationMs };
  const [passage, setPassage] = useState(() => (looping && loop ? loop : passageFrom(positionMs())));
  const nextPassage = (): void => {
    const next = passageFrom(passage.endMs);
    setPassage(next.startMs > passage.startMs ? next : passageFrom(0));
  };
  const [afterLetter, setAfterLetter] = useState(drawAfterLetter);
  const [picks, setPicks] = useState<Preference[]>([]);
  const [revealed, setRevealed] = useState(false);

  const reveal = (pick: Preference): void => {
    setPicks([...picks, pick]);
    setRevealed(true);
    AccessibilityInfo.announceForAccessibility(headlineOf(pick));
  };
  const drawAgain = (): void => {
    setAfterLetter(drawAfterLetter());
    setRevealed(false);
  };
  if (!revealed) {
    return (
      <>
        <Listening afterLetter={afterLetter} passage={passage} onNextPassage={nextPassage} onPick={reveal} />
        <Button kind="plain" title="Close" onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Label look="title" centered>
        {headlineOf(picks[picks.length - 1])}
      </Label>
      <Label look="strong" centered>
        {afterLetter === 'A' ? 'A was After, and B was Before.' : 'A was Before, and B was After.'}
      </Label>
      <Label look="secondary" color="mutedInk" centered>
        {adviceOf(picks)}
      </Label>
      <ButtonRow>
        <Button title="Try again" onPress={drawAgain} />
        <Button kind="filled" title="Done" onPress={onClose} />
      </ButtonRow>
    </>
  );
}

export function BlindCheck({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <Dialog visible={visible} title="Blind check" onClose={onClose}>
      <Rounds onClose={onClose} />
    </Dialog>
  );
}
