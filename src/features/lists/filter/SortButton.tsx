import { Keyboard } from 'react-native';
import { useTranslation } from '../../../i18n';
import { IconButton } from '../../../shared/ui';
import { SortSheet, type SortTarget } from './SortSheet';
import { useSubjectSheet } from './useSubjectSheet';

export function SortButton(target: SortTarget) {
  const { t } = useTranslation();
  const [sorting, open] = useSubjectSheet();
  return (
    <>
      <IconButton
        icon="swap-vert"
        label={t('filter.sort.title')}
        onPress={() => {
          Keyboard.dismiss();
          open();
        }}
      />
      {sorting && <SortSheet {...target} {...sorting.sheet} />}
    </>
  );
}
