/**
 * Tests of a stored value's shape. Every row passes through them at each start, so unlike a
 * schema's parser they copy nothing and collect no errors.
 */
export type Shape = (value: unknown) => boolean;

export const isString: Shape = value => typeof value === 'string';
export const isNumber: Shape = value => typeof value === 'number';
export const isBoolean: Shape = value => typeof value === 'boolean';

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isOneOf =
  (values: readonly unknown[]): Shape =>
  value =>
    values.includes(value);

export const optional =
  (shape: Shape): Shape =>
  value =>
    value === undefined || shape(value);

export const nullable =
  (shape: Shape): Shape =>
  value =>
    value === null || shape(value);

export const listOf =
  (shape: Shape): Shape =>
  value =>
    Array.isArray(value) && value.every(shape);

export const recordOf =
  (shape: Shape): Shape =>
  value =>
    isObject(value) && Object.values(value).every(shape);

/** Fields that are not named may hold anything. */
export function objectWith<T>(fields: { [K in keyof T]?: Shape }): Shape {
  const names = Object.keys(fields) as (keyof T & string)[];
  return value =>
    isObject(value) && names.every(name => fields[name]?.(value[name]));
}
