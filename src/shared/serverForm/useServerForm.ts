import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { kindOf, type ProblemKind } from '../../core/model/problem';
import type { Server } from '../../core/model/server';
import { useCancel } from '../tracker';
import {
  serverSchema,
  valuesOf,
  type ServerValues,
  type ValidValues,
} from './schema';

export type ServerForm = UseFormReturn<ServerValues, unknown, ValidValues>;
export type ServerInput = ValidValues & { signal: AbortSignal };
type Act = (input: ServerInput) => Promise<unknown>;

/** Without a server, the form adds one. `needsToken`: the saved token is lost or rejected. */
export function useServerForm(server?: Server, needsToken = false) {
  const form: ServerForm = useForm({
    defaultValues: valuesOf(server),
    resolver: valibotResolver(
      serverSchema(({ enabled }) => !!server && !(needsToken && enabled)),
    ),
  });
  const [failure, setFailure] = useState<{
    kind: ProblemKind;
    act: Act;
  } | null>(null);
  const running = useRef(false);
  const { start, cancel } = useCancel();

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => setFailure(null),
      }),
    [subscribe],
  );

  async function run(act: Act) {
    if (running.current) {
      return;
    }
    running.current = true;
    setFailure(null);
    const signal = start();
    await form
      .handleSubmit(values => {
        Keyboard.dismiss();
        return act({ ...values, signal });
      })()
      .catch((error: unknown) => {
        if (!signal.aborted) setFailure({ kind: kindOf(error), act });
      });
    running.current = false;
  }

  return {
    form,
    failure: failure && { kind: failure.kind, retry: () => run(failure.act) },
    /** Gives a handler that runs `act` on valid input, one at a time. What was typed stays, whatever happens. */
    submit: (act: Act) => () => run(act),
    cancel,
  };
}
