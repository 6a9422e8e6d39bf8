import { GraphQLError } from 'graphql';

/** An error that GitHub would give, as opposed to a shortcoming of the fake. */
export class Refusal extends Error {
  readonly type: string;

  constructor(type: string, message: string) {
    super(message);
    this.type = type;
  }
}

export function unsupported(what: string): never {
  throw new Error(`The fake GitHub does not implement ${what}`);
}

/** Gives GitHub's shape of an error, and rethrows one that is the fake's own fault. */
export function formatError(error: GraphQLError): object {
  const { originalError: cause, path } = error;
  if (cause instanceof Refusal) {
    return { type: cause.type, ...error.toJSON() };
  }
  if (path) {
    throw new Error(`${error.message} (at ${path.join('.')})`, { cause });
  }
  return error.toJSON();
}
