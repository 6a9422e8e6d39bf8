import { useState } from 'react';
import { ActionSheet } from './ActionSheet';
import { LinkRow, type RowProps } from './LinkRow';
import type { RowText } from './RowContent';

export interface Choice<Value> extends RowText {
  value: Value;
}

interface Props<Value> extends RowProps {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current choice, and opens a sheet of the others. */
export function ChoiceRow<Value>({
  options,
  value,
  onChange,
  ...row
}: Props<Value>) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <LinkRow
        {...row}
        cue="unfold-more"
        value={options.find(option => option.value === value)?.label}
        onPress={() => setChoosing(true)}
      />
      <ActionSheet
        visible={choosing}
        title={row.label}
        onClose={() => setChoosing(false)}
        actions={options.map(({ value: offered, ...text }) => ({
          ...text,
          selected: offered === value,
          onPress: () => onChange(offered),
        }))}
      />
    </>
  );
}
