import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '@/src/theme/palette';

import { InsetRow } from './InsetRow';

interface ToggleProps {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ title, value, onChange }: ToggleProps): ReactElement {
  const palette = usePalette();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const thumb = { thumbColor: palette.onFill, activeThumbColor: palette.onFill };
  return (
    <Switch
      // A phone's Switch does not translate `aria-label`.
      accessibilityLabel={title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: palette.hairline, true: palette.blue }}
      {...thumb}
    />
  );
}

export function SwitchRow({ detail, ...toggle }: ToggleProps & { detail?: string }): ReactElement {
  return <InsetRow title={toggle.title} detail={detail} trailing={<Toggle {...toggle} />} />;
}
