import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { stylesHook } from '../../shared/theme';
import { IconButton } from '../../shared/ui';

interface Props {
  twoPanes: boolean;
  folded: boolean;
  onFold: () => void;
  onHelp: () => void;
  /** The steps from the open item. Without them there is room for the shortcuts button. */
  children: ReactNode;
}

/** Along the bottom of the detail pane. */
export function PaneBar({ twoPanes, folded, onFold, onHelp, children }: Props) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      {twoPanes && (
        <IconButton
          icon={folded ? 'left-panel-open' : 'left-panel-close'}
          label={t(folded ? 'shell.showList' : 'shell.hideList')}
          tone={folded ? 'accent' : 'quiet'}
          onPress={onFold}
        />
      )}
      <View style={styles.steps}>{children}</View>
      {!children && (
        <IconButton
          icon="keyboard"
          label={t('keys.title')}
          tone="quiet"
          onPress={onHelp}
        />
      )}
    </SafeAreaView>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    padding: 2,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  steps: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
}));
