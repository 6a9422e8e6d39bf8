import { mapValues, omit } from 'es-toolkit/object';
import { z } from 'zod';
import { parseHost } from '../github/hosts';
import { KINDS } from '../model/item';
import { parseJson } from '../model/json';
import { VISIBILITIES } from '../model/repository';
import { settingsTable, type Settings } from '../model/settings';

export const FILE_HEADER = { app: 'pr-tracker', version: 1 } as const;

/** Far above the choices for 5,000 repositories. */
export const LARGEST_FILE_BYTES = 5_000_000;

/** The settings are stored as one value, and so are the servers. Android cannot read a value back past a few megabytes. */
const fitsInOneValue = (value: unknown) =>
  JSON.stringify(value).length < 250_000;

const nodeId = z.string().regex(/^[\w+/=-]{1,200}$/);

const host = z.string().transform((text, context) => {
  const bases = parseHost(text);
  if (typeof bases !== 'string') return bases;
  context.addIssue(bases);
  return z.NEVER;
});

const item = z.object({
  id: nodeId,
  number: z.int().positive(),
  kind: z.literal(KINDS),
  muted: z.boolean().optional(),
  starred: z.boolean().optional(),
});

const repository = z.object({
  fullName: z.string().regex(/^[\w.-]+\/[\w.-]+$/),
  /** Absent where the server's host had just been changed. */
  id: nodeId.optional(),
  origin: z.literal(['watched', 'added', 'found', 'unwatched']),
  visibility: z.record(z.literal(KINDS), z.literal(VISIBILITIES)),
  alerts: z.literal(['everything', 'nothing']).optional(),
  items: z.array(item).default([]),
});

const server = z.object({
  /** All addresses follow from this one, so a file cannot send a token anywhere but where it says. */
  host,
  label: z.string().min(1),
  login: z.string().regex(/^[\w.-]{1,100}$/),
  userId: nodeId,
  enabled: z.boolean(),
  hideTitles: z.boolean(),
  teamsOff: z.array(z.string()),
  repositories: z.array(repository),
});

const file = z.object({
  settings: z
    .object(mapValues(settingsTable, ({ schema }) => schema))
    .partial()
    .refine(fitsInOneValue) as z.ZodType<Partial<Settings>, Partial<Settings>>,
  servers: z
    .array(server)
    .refine(all => fitsInOneValue(all.map(one => omit(one, ['repositories'])))),
});

const header = z.object({
  app: z.literal(FILE_HEADER.app),
  version: z.int().positive(),
});

export type WrittenChoices = z.input<typeof file>;
export type Choices = z.output<typeof file>;

export interface FileFault {
  fault: 'notChoices' | 'cutOff' | 'newer' | 'badValue';
  /** The path of the value that is wrong. */
  where?: string;
}

export function readChoices(text: string): Choices | FileFault {
  // Trimming also drops a byte order mark.
  const value = parseJson(text.trim());
  if (value === undefined)
    return {
      fault: text.includes(`"${FILE_HEADER.app}"`) ? 'cutOff' : 'notChoices',
    };
  const version = header.safeParse(value).data?.version;
  if (!version) return { fault: 'notChoices' };
  if (version > FILE_HEADER.version) return { fault: 'newer' };
  const { data, error } = file.safeParse(value);
  return data ?? { fault: 'badValue', where: error.issues[0]?.path.join('.') };
}
