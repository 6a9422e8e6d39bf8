import { TrackerError, type ProblemKind } from '../model/problem';
import { IP_ALLOW_LIST, type Client } from './client';

export interface GraphError {
  type?: string;
  message?: string;
  path?: (string | number)[];
  extensions?: { code?: string };
}

export interface Answer<Data> {
  data: Data;
  errors: GraphError[];
}

/** A query's text, carrying the types generated for it. */
export type Query<Data, Variables> = string & { types?: [Data, Variables] };

/** The most ids that one `nodes` field takes, and the most entries in a page. */
export const IDS_PER_FIELD = 100;

const hasType = (errors: GraphError[], pattern: RegExp) =>
  errors.some(({ type }) => pattern.test(type ?? ''));

export const isForbidden = (errors: GraphError[]) =>
  hasType(errors, /FORBIDDEN|INSUFFICIENT_SCOPES/);

export async function ask<Data, Variables>(
  client: Client,
  query: Query<Data, Variables>,
  variables: NoInfer<Variables>,
): Promise<Answer<Data>> {
  const reply = await client.post(client.bases.graphBase, {
    // Requests are not compressed. No query holds a string, so only spaces between words matter.
    query: query.replace(/\s+/g, ' ').replace(/ ?([^\w ]) ?/g, '$1'),
    variables,
  });
  const body = (reply.body ?? {}) as Partial<Answer<Data | null>>;
  const errors = Array.isArray(body.errors) ? body.errors : [];
  if (hasType(errors, /RATE_LIMIT/)) throw client.rate.limited('graphql');
  if (hasType(errors, /RESOURCE_LIMITS/)) throw new TrackerError('serverError');
  if (body.data) return { data: body.data, errors };
  // A secondary limit can come as HTTP 200, with an error of no type.
  if (reply.header('retry-after')) throw client.rate.limited('graphql');
  if (errors.length === 0) throw new TrackerError('badReply');
  // Without the server's words, which may quote the request and its token.
  if (isForbidden(errors)) throw new TrackerError(problemIn(errors));
  const invalid = errors.some(({ extensions }) => extensions?.code);
  throw new TrackerError(invalid ? 'refused' : 'serverError');
}

/** Why a node is missing or incomplete. Only 'notFound' suggests that it is gone. */
export function problemIn(errors: GraphError[]): ProblemKind {
  if (
    errors.some(
      ({ type, path = [] }) => type === 'NOT_FOUND' && path.length <= 2,
    )
  ) {
    return 'notFound';
  }
  const messages = errors.map(({ message }) => message).join();
  if (/SAML/.test(messages)) return 'sso';
  if (IP_ALLOW_LIST.test(messages)) return 'ipAllowList';
  return isForbidden(errors) ? 'refused' : 'badReply';
}

/** The member of a generated union that has a given field. */
export type Having<Node, Field extends string> = Extract<
  NonNullable<Node>,
  Partial<Record<Field, unknown>> & Record<Field, unknown>
>;

type NodeOf<List> = List extends readonly (infer Node)[] ? Node : never;

/** Pairs what was asked of a `nodes(ids:)` field with each node and the errors inside it. */
export function pairNodes<
  Data,
  Alias extends keyof Data,
  Asked,
  Field extends string,
>(
  { data, errors }: Answer<Data>,
  alias: Alias,
  asked: readonly Asked[],
  field: Field,
) {
  const nodes: unknown = data[alias];
  if (!Array.isArray(nodes) || nodes.length !== asked.length) {
    throw new TrackerError('badReply');
  }
  return asked.map((subject, index) => {
    const node: unknown = nodes[index];
    const isWanted = typeof node === 'object' && node !== null && field in node;
    const own = errors.filter(
      ({ path }) => path?.[0] === alias && path[1] === index,
    );
    return {
      subject,
      node: isWanted ? (node as Having<NodeOf<Data[Alias]>, Field>) : null,
      errors: own,
      isGone: !isWanted && problemIn(own) === 'notFound',
    };
  });
}

export const idsOf = (list: readonly { id: string }[]) =>
  list.map(({ id }) => id);

export function timeOf(text: string | null | undefined) {
  const time = Date.parse(text ?? '');
  if (Number.isNaN(time)) throw new TrackerError('badReply', 'no time');
  return time;
}

export const optionalTime = (text: string | null | undefined) =>
  text ? timeOf(text) : undefined;
