import type { servers as english } from '../en/servers';
import type { Translated } from '../translated';

export const servers: Translated<typeof english> = {};
