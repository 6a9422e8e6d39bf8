import { settingsTable, type Settings } from '../../core/model/settings';
import { useSetting } from '../tracker';
import { ChoiceRow, type Choice, type RowProps } from '../ui';
import type { KeysLike } from './keys';

type ChoiceKey = KeysLike<{ values: readonly string[] }>;

interface Props<Key extends ChoiceKey> extends RowProps {
  setting: Key;
  /** A label, or a label with help and an icon, for every allowed value. */
  labels: Record<Settings[Key], string | Omit<Choice<never>, 'value'>>;
}

export function SettingChoice<Key extends ChoiceKey>({
  setting,
  labels,
  ...row
}: Props<Key>) {
  const [current, setCurrent] = useSetting(setting);
  const values = settingsTable[setting].values as readonly Settings[Key][];
  const options = values.map(value => {
    const text: string | Omit<Choice<never>, 'value'> = labels[value];
    return { value, ...(typeof text === 'string' ? { label: text } : text) };
  });
  return (
    <ChoiceRow
      {...row}
      options={options}
      value={current}
      onChange={setCurrent}
    />
  );
}
