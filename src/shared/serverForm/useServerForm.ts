import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { kindOf, type ProblemKind } from '../../core/model/problem';
import type { Server } from '../../core/model/server';
import {
  serverSchema,
  valuesOf,
  type ServerInput,
  type ServerValues,
} from './schema';

export type ServerForm = UseFormReturn<ServerValues, unknown, ServerInput>;

/** Without a server, the form adds one. `needsToken`: the saved token is lost or rejected. */
export function useServerForm(server?: Server, needsToken = false) {
  const form: ServerForm = useForm({
    defaultValues: valuesOf(server),
    resolver: zodResolver(
      serverSchema(({ enabled }) => !!server && !(needsToken && enabled)),
    ),
  });
  const [failure, setFailure] = useState<ProblemKind | null>(null);
  const running = useRef(false);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => setFailure(null),
      }),
    [subscribe],
  );

  /** Runs `act` on valid input, one at a time. What was typed stays, whatever happens. */
  const submit =
    (act: (input: ServerInput) => Promise<unknown>) => async () => {
      if (running.current) {
        return;
      }
      running.current = true;
      setFailure(null);
      try {
        await form.handleSubmit(input => {
          Keyboard.dismiss();
          return act(input);
        })();
      } catch (error) {
        setFailure(kindOf(error));
      } finally {
        running.current = false;
      }
    };

  return { form, failure, submit };
}
