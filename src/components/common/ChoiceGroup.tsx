import type { ReactElement } from 'react';

import { selectionHaptic } from '@/src/utils/haptics';

import { Icon } from './Icon';
import { InsetGroup } from './InsetGroup';
import { InsetRow } from './InsetRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoiceGroupProps<Value> {
  title: string;
  footnote?: string | null;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** An inset group in which one row is ticked. */
export function ChoiceGroup<Value>({
  title,
  footnote,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <InsetGroup title={title} footnote={footnote}>
      {choices.map((choice) => (
        <InsetRow
          key={String(choice.value)}
          role="radio"
          aria-checked={choice.value === value}
          title={choice.label}
          detail={choice.detail}
          trailing={choice.value === value && <Icon name="tick" size={20} color="blue" />}
          onPress={() => {
            selectionHaptic();
            onChange(choice.value);
          }}
        />
      ))}
    </InsetGroup>
  );
}
