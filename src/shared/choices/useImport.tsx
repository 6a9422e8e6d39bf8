import { useState } from 'react';
import { serverName } from '../../core/model/server';
import { hostOf } from '../../core/github/hosts';
import {
  LARGEST_FILE_BYTES,
  readChoices,
  type Choices,
  type FileFault,
} from '../../core/transfer/file';
import { useTranslation } from '../../i18n';
import { files } from '../../platform/files';
import { useAttempt, useTracker } from '../tracker';
import { ConfirmPrompt, LinkRow, Sheet, useToast } from '../ui';

type PickedFile = Choices | FileFault | { fault: 'unreadable'; where?: never };

async function pickChoices(): Promise<PickedFile | null> {
  try {
    const file = await files.pick();
    if (!file) return null;
    if (file.size > LARGEST_FILE_BYTES) return { fault: 'notChoices' };
    return readChoices(await file.text());
  } catch {
    return { fault: 'unreadable' };
  }
}

/** The props of a control that imports a file of choices, and the prompt that says what is in it or what is wrong. */
export function useImport() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const toast = useToast();
  const [picked, setPicked] = useState<PickedFile | null>(null);
  const [visible, setVisible] = useState(false);
  const sheet = { visible, onClose: () => setVisible(false) };

  async function choose() {
    const result = await pickChoices();
    setPicked(result);
    setVisible(result !== null);
  }

  async function save(choices: Choices) {
    setVisible(false);
    await tracker.importChoices(choices);
    toast({ message: t('data.import.done') });
  }

  const refusal = picked && 'fault' in picked && (
    <Sheet
      {...sheet}
      title={t('data.import.refused')}
      message={t(`data.import.faults.${picked.fault}`, {
        where: picked.where ?? '',
      })}
      closeLabel={t('data.close')}
    />
  );
  const question = picked && 'servers' in picked && (
    <ConfirmPrompt
      {...sheet}
      title={t('data.import.title')}
      message={t('data.import.message')}
      confirmLabel={t('data.import.confirm')}
      onConfirm={() => attempt(save(picked))}
    >
      {picked.servers.map(({ host, login, repositories }, index) => (
        <LinkRow
          key={index}
          icon="dns"
          // By host and not by label, since a token is about to be asked for it.
          label={serverName({ label: hostOf(host), login })}
          help={t('data.import.repositories', { count: repositories.length })}
        />
      ))}
    </ConfirmPrompt>
  );
  return {
    control: { label: t('data.import.label'), onPress: choose },
    prompt: refusal || question,
  };
}
