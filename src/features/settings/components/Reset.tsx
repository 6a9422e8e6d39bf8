import { useState } from 'react';
import { useTranslation } from '../../../i18n';
import { queryClient } from '../../../shared/sync';
import { useAttempt, useTracker } from '../../../shared/tracker';
import { Button, ConfirmPrompt, LinkRow } from '../../../shared/ui';

/** The props of a control that asks before it removes everything, and its prompt. */
function useReset() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const [asking, setAsking] = useState(false);

  async function reset() {
    setAsking(false);
    await tracker.reset();
    queryClient.removeQueries({ type: 'inactive' });
  }

  return {
    control: { label: t('data.reset.label'), onPress: () => setAsking(true) },
    prompt: (
      <ConfirmPrompt
        danger
        visible={asking}
        title={t('data.reset.title')}
        message={t('data.reset.message')}
        confirmLabel={t('data.reset.confirm')}
        onClose={() => setAsking(false)}
        onConfirm={() => attempt(reset())}
      />
    ),
  };
}

export function ResetRow() {
  const { control, prompt } = useReset();
  return (
    <>
      <LinkRow icon="warning" cue={null} {...control} />
      {prompt}
    </>
  );
}

/** For a page from which Settings cannot be reached. */
export function ResetButton() {
  const { control, prompt } = useReset();
  return (
    <>
      <Button variant="bare" {...control} />
      {prompt}
    </>
  );
}
