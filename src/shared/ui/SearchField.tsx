import { useTranslation } from '../../i18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';

interface Props extends InputProps {
  /** Spoken name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  invalid?: boolean;
}

export function SearchField({ label, trailing, ...input }: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={
        <>
          {input.value !== '' && (
            <IconButton
              icon="close"
              label={t('common.clear')}
              tone="quiet"
              size={18}
              onPress={() => input.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
      {...input}
    />
  );
}
