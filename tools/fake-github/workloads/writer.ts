import assert from 'node:assert';

const list = (text: string) => text.split('|');

const PEOPLE = list(
  'adaeze-o|bjornk|chen-wei|dmitri-v|elenamoss|farah-dev|gusfring2|hana-s|ivanpetro|jo-marsh|kwame-b|lucia-r|mateo-g|nora-lind|omar-h|priya-n|quinn-t|rosa-m|sven-a|tomoko-i',
);
const OWNERS = list('acme|northwind|globex|initech|umbra|hooli|vandelay');
const PROJECTS = list(
  'api|web|mobile|cli|docs|billing|search|gateway|design-system|infra|scheduler|analytics',
);
const AREAS = list(
  'the login form|the session cache|webhook delivery|CSV export|the billing page|search indexing|image uploads|the retry queue|dark mode|the audit log|OAuth refresh|the settings screen|date parsing|the rate limiter|push notifications|the release script|team invitations|offline drafts',
);
const CHANGES = list(
  'Fix a race in|Add tests for|Speed up|Simplify|Document|Remove dead code from|Add metrics to|Handle time-outs in|Refactor|Validate input to|Translate',
);
const TROUBLES = list(
  'Crash in|Memory leak in|Wrong totals from|Flaky test for|Confusing error from|Slow response from|Duplicate entries in|Lost focus in|Blank screen after',
);
const SETTINGS = list(
  'on Android|on Safari|behind a proxy|after an upgrade|with large accounts|in right-to-left layouts|under load|when offline|on first launch|for guest users|since 4.2',
);
const SENTENCES = list(
  'I can reproduce this on the latest release.|This looks right to me, with one small question about naming.|Could we cover the empty case with a test as well?|The logs show the request being retried three times before it gives up.|I rebased on `main` and the conflict is gone.|We saw the same thing in staging last week.|It only happens when the cache is cold.|Thanks for the quick turnaround!|The migration has to run before this is deployed.|I would keep the old behaviour behind a flag for one release.|Profiling points at the serializer rather than the query.|Let us move the rest to a follow-up.',
);

/** Makes plausible names and text, the same for the same seed. */
export class Writer {
  private state: number;

  constructor(seed: number) {
    this.state = (Math.abs(Math.trunc(seed)) % 2_147_483_646) + 1;
  }

  /** A whole number from 0 to `limit - 1`, by Park and Miller's generator. */
  below(limit: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return Math.floor((this.state / 2_147_483_647) * limit);
  }

  pick<Value>(values: readonly Value[]): Value {
    const value = values[this.below(values.length)];
    assert(value !== undefined, 'There is nothing to pick from');
    return value;
  }

  /** `count` different values. */
  sample<Value>(values: readonly Value[], count: number): Value[] {
    const pool = [...values];
    return Array.from({ length: count }).flatMap(() =>
      pool.splice(this.below(pool.length), 1),
    );
  }

  person(): string {
    return this.pick(PEOPLE);
  }

  /** One of 2,000, since far more people open items than the few who discuss them. */
  author(): string {
    return `${this.person()}${this.below(100)}`;
  }

  color(): string {
    return this.below(0x1000000).toString(16).padStart(6, '0');
  }

  repoName(index: number): string {
    return `${this.pick(OWNERS)}/${this.pick(PROJECTS)}-${index + 1}`;
  }

  title(kind: 'pull' | 'issue'): string {
    const opening = this.pick(kind === 'pull' ? CHANGES : TROUBLES);
    return `${opening} ${this.pick(AREAS)} ${this.pick(SETTINGS)}`;
  }

  /** Real titles seldom repeat. */
  rareTitle(kind: 'pull' | 'issue'): string {
    return `${this.title(kind)} (${this.below(1000)})`;
  }

  text(sentences = 1 + this.below(3)): string {
    return this.sample(SENTENCES, sentences).join(' ');
  }

  body(): string {
    return `## Summary\n\n${this.text(3)}\n\n## Notes\n\n- ${this.text(1)}\n- ${this.text(1)}`;
  }
}
