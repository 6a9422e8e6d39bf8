import type { repositories as english } from '../en/repositories';
import type { Translated } from '../translated';

export const repositories: Translated<typeof english> = {};
