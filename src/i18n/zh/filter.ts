import type { filter as english } from '../en/filter';
import type { Translated } from '../translated';

export const filter: Translated<typeof english> = {};
