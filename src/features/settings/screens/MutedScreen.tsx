import { useItemActions } from '../../../shared/item';
import { QuietList } from '../components/QuietList';
import { mutedItems } from '../quietItems';

export function MutedScreen() {
  const { setMuted } = useItemActions();
  return (
    <QuietList
      page="Muted"
      icon="notifications-off"
      select={mutedItems}
      onRestore={key => setMuted([key], false)}
    />
  );
}
