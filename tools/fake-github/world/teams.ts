import { nodeId, numberFor } from './ids';

export interface TeamOptions {
  members?: string[];
  /** `org/slug` */
  parent?: string | null;
}

export interface Team extends Required<TeamOptions> {
  id: string;
  /** `org/slug` */
  name: string;
}

export const teamId = (name: string) => nodeId('T', numberFor(name));

/** The teams that `login` is in, and all the teams above them. */
export function teamsOf(teams: Team[], login: string | null): string[] {
  const withParents = (name?: string | null): string[] =>
    name
      ? [name, ...withParents(teams.find(team => team.name === name)?.parent)]
      : [];
  return teams
    .filter(team => team.members.some(member => member === login))
    .flatMap(team => withParents(team.name));
}
