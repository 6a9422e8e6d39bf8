import { useSetting } from '../tracker';
import { SwitchRow, type RowProps } from '../ui';
import type { KeysLike } from './keys';

interface Props extends RowProps {
  setting: KeysLike<{ initial: boolean }>;
}

export function SettingSwitch({ setting, ...row }: Props) {
  const [value, setValue] = useSetting(setting);
  return <SwitchRow {...row} value={value} onChange={setValue} />;
}
