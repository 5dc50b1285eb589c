import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform, useWindowDimensions, type TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_300Light, Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

type Face = TextStyle & { fontSize: number; lineHeight: number };

function face(fontFamily: keyof typeof FONT_ASSETS, fontSize: number, lineHeight: number): Face {
  // Inter is drawn loose for small sizes; tightening it as it grows matches the system face.
  return { fontFamily, fontSize, lineHeight, letterSpacing: Math.min(0, (12 - fontSize) * 0.04) };
}

export const TEXT_STYLES = {
  largeTitle: face('Inter_700Bold', 34, 41),
  readout: face('Inter_300Light', 34, 41),
  title: face('Inter_600SemiBold', 22, 28),
  headline: face('Inter_600SemiBold', 17, 22),
  row: face('Inter_500Medium', 17, 22),
  body: face('Inter_400Regular', 17, 23),
  strong: face('Inter_600SemiBold', 15, 20),
  label: face('Inter_500Medium', 14, 19),
  secondary: face('Inter_400Regular', 14, 19),
  section: { ...face('Inter_400Regular', 13, 18), textTransform: 'uppercase' },
  chip: face('Inter_500Medium', 13, 17),
  footnote: face('Inter_400Regular', 13, 18),
  tiny: face('Inter_500Medium', 11, 14),
} satisfies Record<string, Face>;

export type TextRole = keyof typeof TEXT_STYLES;

/** Text follows the system's size up to here; beyond it, single words outgrow a small phone. */
export const MAX_TEXT_SCALE = 2;
/** Fixed bars and headers let their text grow only this much. */
export const BAR_TEXT_SCALE = 1.3;

/** A phone scales text by itself. A browser's text size shows only in the root's font size, so `Label` applies it. */
export const BROWSER_TEXT_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** Whether text is so large that what stood side by side has to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE > 1.15;
}
