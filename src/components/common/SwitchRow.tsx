import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '@/src/theme/palette';

import { InsetRow } from './InsetRow';

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const thumb = { thumbColor: palette.onFill, activeThumbColor: palette.onFill };
  return (
    <InsetRow
      title={title}
      detail={detail}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.hairline, true: palette.blue }}
          {...thumb}
        />
      }
    />
  );
}
