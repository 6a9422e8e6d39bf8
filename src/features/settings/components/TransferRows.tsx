import { useTranslation } from '../../../i18n';
import { files } from '../../../platform/files';
import { useImport } from '../../../shared/choices/useImport';
import { useTracker } from '../../../shared/tracker';
import { LinkRow, useToast } from '../../../shared/ui';

const FILE_NAME = 'pr-tracker-choices.json';

export function ExportRow() {
  const { t } = useTranslation();
  const tracker = useTracker();
  const toast = useToast();
  return (
    <LinkRow
      icon="share"
      cue={null}
      label={t('data.export.label')}
      help={t('data.export.help')}
      onPress={() =>
        tracker
          .exportChoices()
          .then(json => files.share(FILE_NAME, json))
          .catch(() =>
            toast({ message: t('data.export.failed'), tone: 'danger' }),
          )
      }
    />
  );
}

export function ImportRow() {
  const { control, prompt } = useImport();
  return (
    <>
      <LinkRow icon="move-to-inbox" cue={null} {...control} />
      {prompt}
    </>
  );
}
