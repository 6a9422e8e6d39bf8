import type { glance as english } from '../en/glance';
import type { Translated } from '../translated';

export const glance: Translated<typeof english> = {};
