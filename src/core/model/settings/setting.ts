import { z } from 'zod';

export interface Setting<T> {
  initial: T;
  schema: z.ZodType<T>;
}

export const setting = <T>(
  schema: z.ZodType<T>,
  initial: NoInfer<T>,
): Setting<T> => ({ schema, initial });

export const toggle = (initial: boolean) => setting(z.boolean(), initial);

export const oneOf = <const T extends string>(
  values: readonly T[],
  initial: NoInfer<T>,
) => ({ ...setting<T>(z.literal(values), initial), values });

export const between = (min: number, max: number, initial: number) => ({
  ...setting(z.int().min(min).max(max), initial),
  min,
  max,
});

export const names = () => setting(z.array(z.string()), []);
