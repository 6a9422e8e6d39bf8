import type { Writer } from '../../fake-github/workloads/writer';
import type { Issue } from '../../fake-github/world/issue';
import type { Pull } from '../../fake-github/world/pull';

const REVIEW_REMARKS = [
  'Tried this on staging and it behaves well :+1:',
  'Could we cover the empty case with a test as well?',
  'I rebased on `main` and the conflict is gone.',
  'Nice clean-up. Two small things:\n\n1. The flag name reads backwards\n2. The changelog needs a line',
  'Let us keep the old behaviour behind a flag for one release.',
  '> Is this safe to roll back?\n\nYes, nothing stored changes shape.',
  'The failing job looks unrelated, so I have started it again.',
  'This is much easier to follow than before :sparkles:',
];

const ISSUE_REMARKS = [
  'Three customers wrote to support about this during the week.',
  'I can take this once the release is out.',
  'Is there a workaround in the meantime?',
  'I have added it to the plan for the next milestone :calendar:',
  'We talked it over today:\n\n- start with the smallest useful change\n- measure for a week\n- then decide on the rest',
  'Same here. Happy to test a branch :raised_hands:',
];

/** Something that has not been said on this item yet, while there is any. */
export function remark(writer: Writer, item: Issue | Pull): string {
  const all = item.type === 'Issue' ? ISSUE_REMARKS : REVIEW_REMARKS;
  const fresh = all.filter(text => !item.comments.some(c => c.body === text));
  return writer.pick(fresh.length > 0 ? fresh : all);
}

export const mention = (writer: Writer, login: string) =>
  writer.pick([
    `@${login} you know this area best. What do you think?`,
    `Could you take a look before the release, @${login}?`,
    `cc @${login}, since this touches your work from last month.`,
  ]);

export const pullBody = (
  title: string,
) => `<!-- Thanks for contributing! Please fill in each section. -->

## What changes

${title}. The first commit only moves code, so it is easiest to review **commit by commit**.

## Checklist

- [x] Tests cover the change
- [x] Safe to roll back
- [ ] Changelog updated
`;

export const issueBody = (title: string) => `### Summary

${title}.

### Why it matters

It keeps coming up in feedback, and there is _no good workaround_ today.

### Next steps

- [x] Collect examples
- [ ] Agree on an approach
- [ ] Ship it :rocket:
`;
