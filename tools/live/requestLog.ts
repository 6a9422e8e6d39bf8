import axios, { type AxiosAdapter } from 'axios';
import { countBy, groupBy, median, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { parseJson } from '../../src/core/model/json';

interface LoggedRequest {
  kind: string;
  ms: number;
  ids: number;
  points: number;
  errors: string[];
}

const requestSchema = v.object({
  query: v.string(),
  variables: v.record(v.string(), v.unknown()),
});

/** Takes only numbers and GitHub's own error types, because a message can name a repository. */
const replySchema = v.object({
  data: v.nullish(
    v.object({ rateLimit: v.nullish(v.object({ cost: v.number() })) }),
  ),
  errors: v.optional(
    v.array(
      v.object({
        type: v.fallback(v.pipe(v.string(), v.regex(/^[A-Z_]+$/)), 'OTHER'),
      }),
    ),
    [],
  ),
});

function read<Output>(schema: v.GenericSchema<unknown, Output>, body: unknown) {
  const { success, output } = v.safeParse(schema, parseJson(String(body)));
  return success ? output : undefined;
}

/** An adapter that logs each request, and has each query say what it cost. */
export function loggingAdapter(log: LoggedRequest[]): AxiosAdapter {
  const send = axios.getAdapter('http');
  return async config => {
    const graph = read(requestSchema, config.data);
    const lists = Object.values(graph?.variables ?? {}).filter(Array.isArray);
    const entry: LoggedRequest = {
      kind: graph?.query.match(/query (\w+)/)?.[1] ?? 'REST',
      ms: 0,
      ids: new Set(lists.flat()).size,
      points: 0,
      errors: ['no reply'],
    };
    log.push(entry);
    const query = graph?.query.replace('{', '{rateLimit{cost}');
    const data = graph && JSON.stringify({ ...graph, query });
    const start = Date.now();
    const response = await send({ ...config, data }).finally(() => {
      entry.ms = Date.now() - start;
    });
    const reply = read(replySchema, response.data);
    entry.points = reply?.data?.rateLimit?.cost ?? 0;
    entry.errors =
      response.status >= 400
        ? [`HTTP ${response.status}`]
        : (reply?.errors.map(({ type }) => type) ?? []);
    return response;
  };
}

/** One row for each kind of request. */
export const summarize = (log: LoggedRequest[]) =>
  Object.entries(groupBy(log, ({ kind }) => kind)).map(([kind, entries]) => {
    const errors = countBy(
      entries.flatMap(entry => entry.errors),
      type => type,
    );
    return {
      Request: kind,
      Count: entries.length,
      Points: sumBy(entries, ({ points }) => points),
      'Median ms': Math.round(median(entries.map(({ ms }) => ms))),
      'Slowest ms': Math.max(...entries.map(({ ms }) => ms)),
      'Most ids': Math.max(...entries.map(({ ids }) => ids)),
      Errors: Object.entries(errors)
        .map(([type, count]) => `${count} ${type}`)
        .join(', '),
    };
  });
