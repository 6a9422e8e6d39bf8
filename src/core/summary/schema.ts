import * as v from 'valibot';

/** A reader shows its empty face for any other version. Raise it when a field goes or changes its meaning. */
export const SUMMARY_VERSION = 1;

export const int = v.pipe(v.number(), v.integer());

const ciMark = v.pipe(
  v.picklist(['success', 'pending', 'failure', 'absent']),
  v.title('CiMark'),
);

const count = v.pipe(
  v.object({ label: v.string(), value: int }),
  v.title('SummaryCount'),
);

const section = v.pipe(
  v.object({ label: v.string(), total: int, status: v.string() }),
  v.title('SummarySection'),
);

const item = v.pipe(
  v.object({
    link: v.string(),
    title: v.string(),
    reference: v.string(),
    unread: int,
    ci: ciMark,
    /** The unread count and CI state in words. */
    status: v.string(),
  }),
  v.title('SummaryItem'),
);

/**
 * All that the widget and the watch show, already worded, except the data's age.
 * `npm run generate:native` makes the Swift and Kotlin readers from it.
 */
export const summarySchema = v.pipe(
  v.object({
    version: v.literal(SUMMARY_VERSION),
    locale: v.string(),
    /** The words before and after the data's age. */
    synced: v.string(),
    ago: v.string(),
    turns: count,
    unread: count,
    pulls: count,
    issues: count,
    latest: v.array(item),
    sections: v.array(section),
    /** Items with unread comments or a CI change, and a line about those left out. */
    attention: v.array(item),
    attentionNote: v.string(),
  }),
  v.title('Summary'),
);

export type Summary = v.InferOutput<typeof summarySchema>;
export type SummaryItem = v.InferOutput<typeof item>;
