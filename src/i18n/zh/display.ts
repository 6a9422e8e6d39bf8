import type { display as english } from '../en/display';
import type { Translated } from '../translated';

export const display: Translated<typeof english> = {};
