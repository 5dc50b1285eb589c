import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { GUTTER, TOUCH_SIZE } from '@/src/theme/measures';
import { usePalette } from '@/src/theme/palette';
import { TEXT_STYLES } from '@/src/theme/typography';

import { Label } from './Label';

interface TextFieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  error?: string;
}

/** A row of an inset group: the label, the input, and its error beside it. */
export function TextField({ label, error, style, ...input }: TextFieldProps): ReactElement {
  const palette = usePalette();
  // A line height shifts the text of a one-line input on iOS.
  const { lineHeight, ...face } = TEXT_STYLES.body;
  return (
    <View style={styles.field}>
      <Label look="footnote" color="mutedInk" aria-hidden>
        {label}
      </Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.mutedInk}
        {...input}
        style={[face, styles.input, { color: palette.ink }, style]}
      />
      {error && (
        <Label look="footnote" color="failInk" role="alert" style={styles.error}>
          {error}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingTop: 8 },
  input: {
    minHeight: TOUCH_SIZE,
    marginTop: -6,
    paddingHorizontal: 0,
    paddingVertical: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { paddingBottom: 8 },
});
