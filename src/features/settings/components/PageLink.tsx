import type { ComponentProps } from 'react';
import { useTranslation } from '../../../i18n';
import type { settings } from '../../../i18n/en/settings';
import { useRootNavigation } from '../../../shared/navigation';
import { LinkRow } from '../../../shared/ui';

interface Props extends Omit<ComponentProps<typeof LinkRow>, 'label'> {
  to: keyof typeof settings.pages;
}

export function PageLink({ to, ...row }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <LinkRow
      {...row}
      label={t(`settings.pages.${to}`)}
      testID={`settings:${to}`}
      onPress={() => navigation.navigate(to)}
    />
  );
}
