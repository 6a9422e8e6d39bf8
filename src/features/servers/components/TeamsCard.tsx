import type { Server } from '../../../core/model/server';
import { useTranslation } from '../../../i18n';
import {
  problemText,
  useAttempt,
  useSnapshot,
  useTracker,
} from '../../../shared/tracker';
import { LinkRow, SectionCard, SwitchRow } from '../../../shared/ui';

export function TeamsCard({ server }: { server: Server }) {
  const { t } = useTranslation();
  const tracker = useTracker();
  const attempt = useAttempt();
  const { id, teams, teamsOff } = server;
  const problem = useSnapshot(({ statuses }) => statuses[id]?.teamsProblem);
  if (teams.length === 0 && !problem) {
    return null;
  }
  return (
    <SectionCard
      icon="group"
      title={t('servers.teams.title')}
      help={teams.length > 0 ? t('servers.teams.help') : undefined}
    >
      {problem && (
        <LinkRow
          label={t('notices.teams.title')}
          help={problemText(problem.kind)}
        />
      )}
      {teams.map(team => (
        <SwitchRow
          key={team}
          label={`@${team}`}
          value={!teamsOff.includes(team)}
          onChange={on => attempt(tracker.servers.setTeamOn(id, team, on))}
        />
      ))}
    </SectionCard>
  );
}
