import type { GraphQLResolveInfo } from 'graphql';
import { connectionFields, edgeFields, pageInfoFields } from '../connection';
import { unsupported } from '../errors';
import type { Args, Context, Fields } from '../resolver';
import { actorTypes } from './actors';
import { ciTypes } from './ci';
import { itemTypes } from './items';
import { postTypes } from './posts';
import { pullTypes } from './pulls';
import { repoTypes } from './repos';
import { rootTypes } from './root';
import { searchTypes } from './search';
import { threadTypes } from './threads';
import { timelineTypes } from './timeline';

const types: Record<string, Fields<never> | undefined> = {
  PageInfo: pageInfoFields,
  ...actorTypes,
  ...ciTypes,
  ...itemTypes,
  ...postTypes,
  ...pullTypes,
  ...repoTypes,
  ...rootTypes,
  ...searchTypes,
  ...threadTypes,
  ...timelineTypes,
};

function plainFields(typeName: string): Fields<never> | undefined {
  if (typeName.endsWith('Connection')) {
    return connectionFields;
  }
  return typeName.endsWith('Edge') ? edgeFields : undefined;
}

export function resolveType(
  source: { type: string },
  context: Context,
): string {
  if (context.github.slow) {
    context.work.read(source, source.type);
  }
  return source.type;
}

export function resolveField(
  source: unknown,
  args: Args,
  context: Context,
  { parentType: { name }, fieldName }: GraphQLResolveInfo,
): unknown {
  const resolve =
    (types[name] ?? plainFields(name))?.[fieldName] ??
    unsupported(`${name}.${fieldName}`);
  if (context.github.slow) {
    context.work.read(source, name, fieldName);
  }
  // The schema pairs each type with its source, which TypeScript cannot see.
  return resolve(source as never, args, context);
}
