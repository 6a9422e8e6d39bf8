// Tokens that no server refers to are wiped, so ours must be told apart from any other entry.
const prefix = 'pr-tracker.token.';

export function secretName(ref: string): string {
  return prefix + ref;
}

export function refsAmong(names: string[]): string[] {
  return names
    .filter(name => name.startsWith(prefix))
    .map(name => name.slice(prefix.length));
}
