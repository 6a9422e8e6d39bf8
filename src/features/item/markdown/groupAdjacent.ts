/** Groups the neighbours that have the same key. */
export function groupAdjacent<Member, Key>(
  all: readonly Member[],
  keyOf: (member: Member) => Key,
) {
  const groups: { key: Key; members: Member[] }[] = [];
  for (const member of all) {
    const key = keyOf(member);
    const last = groups.at(-1);
    if (last && last.key === key) last.members.push(member);
    else groups.push({ key, members: [member] });
  }
  return groups;
}
