import type { item as english } from '../en/item';
import type { Translated } from '../translated';

export const item: Translated<typeof english> = {};
