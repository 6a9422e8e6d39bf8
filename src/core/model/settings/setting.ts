import * as v from 'valibot';

export interface Setting<T> {
  initial: T;
  schema: v.GenericSchema<T>;
}

export const setting = <T>(
  schema: v.GenericSchema<T>,
  initial: NoInfer<T>,
): Setting<T> => ({ schema, initial });

export const toggle = (initial: boolean) => setting(v.boolean(), initial);

export const oneOf = <const T extends string>(
  values: readonly T[],
  initial: NoInfer<T>,
) => ({ ...setting<T>(v.picklist(values), initial), values });

export const wholeNumber = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const between = (min: number, max: number, initial: number) => ({
  ...setting(wholeNumber(min, max), initial),
  min,
  max,
});

export const names = () => setting(v.array(v.string()), []);
