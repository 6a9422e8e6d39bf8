import type { health as english } from '../en/health';
import type { Translated } from '../translated';

export const health: Translated<typeof english> = {};
