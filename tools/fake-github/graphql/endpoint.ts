import {
  executeSync,
  getOperationAST,
  getVariableValues,
  OperationTypeNode,
} from 'graphql';
import type { Exchange } from '../http/exchange';
import { spend } from '../http/quota';
import { json, problem } from '../http/replies';
import type { Token } from '../http/tokens';
import type { FakeResponse } from '../http/types';
import { measure } from './cost';
import { formatError, Refusal, unsupported } from './errors';
import { resolveField, resolveType } from './fields';
import type { Context } from './resolver';
import { githubSchema, prepare } from './schema';
import { Spoiler } from './spoiler';
import { Work } from './work';

function run(exchange: Exchange, token: Token, query: string): object {
  const { github, request, bucket, rules, work } = exchange;
  const prepared = prepare(query, github.oldSchema);
  if ('errors' in prepared) {
    return { errors: prepared.errors.map(formatError) };
  }
  const { document } = prepared;
  const operation = getOperationAST(document, request.operation);
  if (!operation) {
    return { errors: [{ message: 'An operation name is required' }] };
  }
  if (operation.operation !== OperationTypeNode.QUERY) {
    unsupported(`${operation.operation}s`);
  }
  const schema = githubSchema();
  const variables = getVariableValues(
    schema,
    operation.variableDefinitions ?? [],
    request.variables,
  );
  if (variables.errors) {
    return { errors: variables.errors.map(formatError) };
  }

  const { selectionSet } = operation;
  const cost = measure(document, selectionSet, variables.coerced, token);
  request.points = cost.points;
  spend(bucket, cost.points);

  const spoiler = new Spoiler(rules);
  const context = { ...exchange, token, cost, spoiler, emptyTimelines: false };
  const execute = (contextValue: Context) =>
    executeSync({
      schema,
      document,
      contextValue,
      operationName: request.operation,
      variableValues: request.variables,
      fieldResolver: resolveField,
      typeResolver: resolveType,
    });
  const whole = execute(context);
  const { data, errors } =
    work.timelines > github.maxTimelines
      ? execute({ ...context, emptyTimelines: true, work: new Work() })
      : whole;
  spoiler.malform(data);
  return { data, errors: errors?.map(formatError) };
}

export function answerGraphql(exchange: Exchange): FakeResponse {
  const { token, request } = exchange;
  if (!token) {
    return problem(401, 'This endpoint requires you to be authenticated.');
  }
  if (request.method !== 'POST' || request.query === null) {
    return problem(400, 'Problems parsing JSON');
  }
  try {
    return json(200, run(exchange, token, request.query));
  } catch (error) {
    if (error instanceof Refusal) {
      const { type, message } = error;
      return json(200, { errors: [{ type, message }] });
    }
    // A client takes a rejection for a network fault, which would hide this one.
    console.error(error);
    throw error;
  }
}
