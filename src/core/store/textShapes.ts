import type { Check, Comment, Description } from '../model/conversation';
import type { Extras } from '../model/timeline';
import { isNumber, isObject, isString, listOf, objectWith } from './shapes';

const areObjects = listOf(isObject);

export const isDescription = objectWith<Description>({
  body: isString,
  reactions: areObjects,
  links: areObjects,
});

export const areComments = listOf(
  objectWith<Comment>({
    id: isString,
    at: isNumber,
    author: isString,
    body: isString,
  }),
);

export const isCheckList = objectWith({
  commit: isString,
  checks: listOf(objectWith<Check>({ context: isString, state: isString })),
});

export const areExtras = objectWith<Extras>({
  timeline: areObjects,
  files: areObjects,
});
