/** The keys of an English table. Chinese has no singular, so `_one` forms are left out. */
export type Translated<English> = {
  [
    Key in keyof English as Exclude<Key, `${string}_one`>
  ]: English[Key] extends string ? string : Translated<English[Key]>;
};
