import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { space } from '../theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props {
  kind?: 'empty' | 'error' | 'loading';
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action;
  testID?: string;
  children?: ReactNode;
}

/** Stands in the middle of the space where content would be, and says what to do next. */
export function StateCard({
  kind = 'empty',
  title,
  message,
  icon,
  action,
  testID,
  children,
}: Props) {
  const failed = kind === 'error';
  return (
    <View style={styles.space} testID={testID}>
      <Card role={failed ? 'alert' : 'status'} style={styles.card}>
        {kind === 'loading' ? (
          <Spinner />
        ) : (
          <IconTile
            name={icon ?? (failed ? 'error' : 'inbox')}
            tone={failed ? 'danger' : 'accent'}
          />
        )}
        <Text variant="title" style={styles.centred}>
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" tone="quiet" style={styles.centred}>
            {message}
          </Text>
        )}
        {children}
        {action && <Button {...action} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  space: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    padding: space.lg,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
});
