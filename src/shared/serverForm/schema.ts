import { z } from 'zod';
import {
  GITHUB_COM,
  hostOf,
  parseHost,
  parseToken,
} from '../../core/github/hosts';
import type { Server } from '../../core/model/server';
import { t } from '../../i18n';

export const SERVER_TYPES = ['github', 'enterprise'] as const;

const typed = z.object({
  type: z.literal(SERVER_TYPES),
  host: z.string(),
  token: z.string(),
  label: z.string().trim(),
  enabled: z.boolean(),
});

export type ServerValues = z.input<typeof typed>;
export type ValidValues = z.output<ReturnType<typeof serverSchema>>;

export const basesOf = ({ type, host }: Pick<ServerValues, 'type' | 'host'>) =>
  type === 'github' ? GITHUB_COM : parseHost(host);

/** An empty token comes out as '', where `mayOmitToken` allows it. */
export const serverSchema = (mayOmitToken: (values: ServerValues) => boolean) =>
  typed.transform((values, context) => {
    const refuse = (field: keyof ServerValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    const bases = basesOf(values);
    const blank = values.token.trim() === '';
    const token = blank && mayOmitToken(values) ? '' : parseToken(values.token);
    if (typeof bases === 'string') {
      refuse('host', t(`servers.hostFault.${bases}`));
    }
    if (token === null) {
      refuse('token', t(`servers.tokenFault.${blank ? 'empty' : 'invalid'}`));
    }
    return typeof bases === 'string' || token === null
      ? z.NEVER
      : { bases, token, label: values.label, enabled: values.enabled };
  });

export function valuesOf(server: Server | undefined): ServerValues {
  const enterprise = server && server.apiBase !== GITHUB_COM.apiBase;
  return {
    type: enterprise ? 'enterprise' : 'github',
    host: enterprise ? hostOf(server) : '',
    token: '',
    label: server?.label ?? '',
    enabled: server?.enabled ?? true,
  };
}
