import { mapValues, omit } from 'es-toolkit/object';
import * as v from 'valibot';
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

const nodeId = v.pipe(v.string(), v.regex(/^[\w+/=-]{1,200}$/));

const host = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const bases = parseHost(dataset.value);
    if (typeof bases !== 'string') return bases;
    addIssue({ message: bases });
    return NEVER;
  }),
);

const positive = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const item = v.object({
  id: nodeId,
  number: positive,
  kind: v.picklist(KINDS),
  muted: v.optional(v.boolean()),
  starred: v.optional(v.boolean()),
});

const repository = v.object({
  fullName: v.pipe(v.string(), v.regex(/^[\w.-]+\/[\w.-]+$/)),
  /** Absent where the server's host had just been changed. */
  id: v.optional(nodeId),
  origin: v.picklist(['watched', 'added', 'found', 'unwatched']),
  visibility: v.strictObject(
    v.entriesFromList(KINDS, v.picklist(VISIBILITIES)),
  ),
  alerts: v.optional(v.picklist(['everything', 'nothing'])),
  items: v.optional(v.array(item), []),
});

const server = v.object({
  /** All addresses follow from this one, so a file cannot send a token anywhere but where it says. */
  host,
  label: v.pipe(v.string(), v.nonEmpty()),
  login: v.pipe(v.string(), v.regex(/^[\w.-]{1,100}$/)),
  userId: nodeId,
  enabled: v.boolean(),
  hideTitles: v.boolean(),
  teamsOff: v.array(v.string()),
  repositories: v.array(repository),
});

const settings = v.pipe(
  // With every field optional, a list would pass for an object.
  v.custom(value => !Array.isArray(value)),
  v.partial(v.object(mapValues(settingsTable, ({ schema }) => schema))),
  v.check(all => fitsInOneValue(all)),
) as v.GenericSchema<Partial<Settings>>;

const file = v.object({
  settings,
  servers: v.pipe(
    v.array(server),
    v.check(all => fitsInOneValue(all.map(one => omit(one, ['repositories'])))),
  ),
});

const header = v.object({
  app: v.literal(FILE_HEADER.app),
  version: positive,
});

export type WrittenChoices = v.InferInput<typeof file>;
export type Choices = v.InferOutput<typeof file>;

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
  if (!v.is(header, value)) return { fault: 'notChoices' };
  if (value.version > FILE_HEADER.version) return { fault: 'newer' };
  const { success, output, issues } = v.safeParse(file, value, {
    abortEarly: true,
  });
  return success
    ? output
    : { fault: 'badValue', where: v.getDotPath(issues[0]) ?? undefined };
}
