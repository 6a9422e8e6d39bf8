import { useState, type ComponentProps } from 'react';
import { ConfirmPrompt } from '../../../shared/ui';

type Question = Omit<
  ComponentProps<typeof ConfirmPrompt>,
  'visible' | 'onClose' | 'onConfirm'
>;

export type Ask = (question: Question) => Promise<boolean>;

interface Asked {
  question: Question;
  resolve: (yes: boolean) => void;
}

/** A confirmation that can be awaited in the middle of an action. Render `prompt` once. */
export function useQuestion() {
  // Outlasts the answer, so that the sheet keeps its words while it slides away.
  const [asked, setAsked] = useState<Asked | null>(null);
  const [visible, setVisible] = useState(false);

  const ask: Ask = question =>
    new Promise(resolve => {
      asked?.resolve(false);
      setAsked({ question, resolve });
      setVisible(true);
    });

  const answer = (yes: boolean) => () => {
    setVisible(false);
    asked?.resolve(yes);
  };

  const prompt = asked && (
    <ConfirmPrompt
      {...asked.question}
      visible={visible}
      onClose={answer(false)}
      onConfirm={answer(true)}
    />
  );
  return { ask, prompt };
}
