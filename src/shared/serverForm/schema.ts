import * as v from 'valibot';
import {
  GITHUB_COM,
  hostOf,
  parseHost,
  parseToken,
} from '../../core/github/hosts';
import type { Server } from '../../core/model/server';
import { t } from '../../i18n';

export const SERVER_TYPES = ['github', 'enterprise'] as const;

const typed = v.object({
  type: v.picklist(SERVER_TYPES),
  host: v.string(),
  token: v.string(),
  label: v.pipe(v.string(), v.trim()),
  enabled: v.boolean(),
});

export type ServerValues = v.InferInput<typeof typed>;
export type ValidValues = v.InferOutput<ReturnType<typeof serverSchema>>;

export const basesOf = ({ type, host }: Pick<ServerValues, 'type' | 'host'>) =>
  type === 'github' ? GITHUB_COM : parseHost(host);

/** An empty token comes out as '', where `mayOmitToken` allows it. */
export const serverSchema = (mayOmitToken: (values: ServerValues) => boolean) =>
  v.pipe(
    typed,
    v.rawTransform(({ dataset: { value: values }, addIssue, NEVER }) => {
      const refuse = (key: keyof ServerValues, message: string) =>
        addIssue({
          message,
          path: [
            {
              type: 'object',
              origin: 'value',
              input: values,
              key,
              value: values[key],
            },
          ],
        });

      const bases = basesOf(values);
      const blank = values.token.trim() === '';
      const token =
        blank && mayOmitToken(values) ? '' : parseToken(values.token);
      if (typeof bases === 'string') {
        refuse('host', t(`servers.hostFault.${bases}`));
      }
      if (token === null) {
        refuse('token', t(`servers.tokenFault.${blank ? 'empty' : 'invalid'}`));
      }
      return typeof bases === 'string' || token === null
        ? NEVER
        : { bases, token, label: values.label, enabled: values.enabled };
    }),
  );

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
