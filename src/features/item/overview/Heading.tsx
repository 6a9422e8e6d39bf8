import { StyleSheet, View } from 'react-native';
import type { Row } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { useTimeText, withEmoji } from '../../../shared/item';
import { useOpenOnWeb } from '../../../shared/navigation';
import { fonts, space } from '../../../shared/theme';
import { Text, Touchable } from '../../../shared/ui';
import { Byline } from '../components/Byline';
import { Note } from '../components/layout';

export function Heading({ row, webUrl }: { row: Row; webUrl: string }) {
  const { t } = useTranslation();
  const { pull, assignees, milestone } = row;
  const opened = useTimeText(row.createdAt);
  const openOnWeb = useOpenOnWeb();
  const facts = [
    pull && `${pull.head} → ${pull.base}`,
    assignees &&
      t('item.assignees', { names: assignees.join(t('item.listComma')) }),
    milestone && t('item.milestone', { name: milestone }),
  ].filter(Boolean);
  return (
    <View style={styles.heading}>
      <Touchable
        role="link"
        feedback="shrink"
        onPress={() => openOnWeb(webUrl)}
      >
        <Text role="heading" style={styles.title}>
          {withEmoji(row.title)}
        </Text>
      </Touchable>
      <Byline who={row} note={t('item.opened', { time: opened })} />
      {facts.length > 0 && <Note>{facts.join(' · ')}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  title: { ...fonts.extraBold, fontSize: 18, lineHeight: 24 },
});
