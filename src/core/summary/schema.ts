import { z } from 'zod';

/** A reader shows its empty face for any other version. Raise it when a field goes or changes its meaning. */
export const SUMMARY_VERSION = 1;

const ciMark = z
  .enum(['success', 'pending', 'failure', 'absent'])
  .meta({ title: 'CiMark' });

const count = z
  .object({ label: z.string(), value: z.int() })
  .meta({ title: 'SummaryCount' });

const section = z
  .object({ label: z.string(), total: z.int(), status: z.string() })
  .meta({ title: 'SummarySection' });

const item = z
  .object({
    link: z.string(),
    title: z.string(),
    reference: z.string(),
    unread: z.int(),
    ci: ciMark,
    /** The unread count and CI state in words. */
    status: z.string(),
  })
  .meta({ title: 'SummaryItem' });

/**
 * All that the widget and the watch show, already worded, except the data's age.
 * `npm run generate:native` makes the Swift and Kotlin readers from it.
 */
export const summarySchema = z
  .object({
    version: z.literal(SUMMARY_VERSION),
    locale: z.string(),
    /** The words before and after the data's age. */
    synced: z.string(),
    ago: z.string(),
    turns: count,
    unread: count,
    pulls: count,
    issues: count,
    latest: z.array(item),
    sections: z.array(section),
    /** Items with unread comments or a CI change, and a line about those left out. */
    attention: z.array(item),
    attentionNote: z.string(),
  })
  .meta({ title: 'Summary' });

export type Summary = z.infer<typeof summarySchema>;
export type SummaryItem = z.infer<typeof item>;
