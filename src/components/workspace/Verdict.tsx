import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { correctContent } from '@/src/actions/wash';
import { Icon } from '@/src/components/common/Icon';
import { Label } from '@/src/components/common/Label';
import { Tappable } from '@/src/components/common/Tappable';
import { GROUP_RADIUS, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { useIsLargeText } from '@/src/theme/typography';
import type { Content, Diagnosis, TrackReport } from 'audio-engine';

const NAMES: Record<Content, string> = { music: 'Music', speech: 'Speech' };
const OTHER: Record<Content, Content> = { music: 'speech', speech: 'music' };

interface VerdictProps {
  projectId: string;
  report: TrackReport;
  diagnosis: Diagnosis;
}

/** The track in a sentence, with whether it is taken for music or speech, which decides the whole chain. */
export function Verdict({ projectId, report: { content, guesses }, diagnosis }: VerdictProps): ReactElement {
  const palette = usePalette();
  const isGuess = guesses.includes('content');
  const correction = `It’s ${OTHER[content]}`;
  return (
    <View style={useIsLargeText() ? styles.stacked : styles.beside}>
      <Label look="strong" role="heading" aria-live="polite" testID="verdict" style={styles.verdict}>
        {diagnosis.verdict}
      </Label>
      {diagnosis.canMaster && (
        <Tappable
          aria-label={`Treated as ${content}${isGuess ? ', a guess.' : ''} ${correction}`}
          accessibilityHint="Analyzes it again. Music and speech are judged by different norms."
          onPress={() => void correctContent(projectId, OTHER[content])}
          style={[styles.content, { backgroundColor: palette.well }]}
        >
          <View style={styles.line}>
            <Icon name={content} size={14} />
            <Label look="chip">{isGuess ? `Maybe ${content}` : NAMES[content]}</Label>
          </View>
          <Label look="tiny" color="blueInk">
            {correction}?
          </Label>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stacked: { alignItems: 'flex-start', gap: 8 },
  verdict: { flexGrow: 1, flexShrink: 1 },
  content: {
    minHeight: TOUCH_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: GROUP_RADIUS,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
