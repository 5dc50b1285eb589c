import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Label } from '@/src/components/common/Label';

export function Fact({ name, text }: { name: string; text: string }): ReactElement {
  return (
    <View accessible>
      <Label look="chip" color="mutedInk">
        {name}
      </Label>
      <Label look="secondary">{text}</Label>
    </View>
  );
}
