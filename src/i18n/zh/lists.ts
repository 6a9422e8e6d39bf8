import type { lists as english } from '../en/lists';
import type { Translated } from '../translated';

export const lists: Translated<typeof english> = {};
