import { useItemActions } from '../../../shared/item';
import { QuietList } from '../components/QuietList';
import { snoozedItems } from '../quietItems';

export function SnoozedScreen() {
  const { snooze } = useItemActions();
  return (
    <QuietList
      page="Snoozed"
      icon="snooze"
      select={snoozedItems}
      onRestore={key => snooze([key], null)}
    />
  );
}
