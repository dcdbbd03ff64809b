import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question<Answer> {
  title: string;
  message?: string;
  body?: ReactNode;
  answers: (Pick<ButtonProps, 'label' | 'kind' | 'icon'> & { value: Answer })[];
  cancelLabel?: string;
}

/** Resolves with the answer's value, or null when the user backs out. */
export type Ask = <Answer>(question: Question<Answer>) => Promise<Answer | null>;

/** A dialog that code can wait for. Render `dialog` anywhere in the screen. */
export function useQuestion(): { ask: Ask; dialog: ReactNode } {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<ReactNode>(null);

  function ask<Answer>(question: Question<Answer>): Promise<Answer | null> {
    const { title, message, body, answers, cancelLabel = t('common.cancel') } = question;
    return new Promise((resolve) => {
      const answerWith = (value: Answer | null) => (): void => {
        setDialog(null);
        resolve(value);
      };
      const buttons = [...answers, { label: cancelLabel, kind: 'quiet' as const, value: null }].map(
        ({ value, ...face }) => <Button key={face.label} {...face} onPress={answerWith(value)} />,
      );
      setDialog(
        <Sheet title={title} onClose={answerWith(null)} footer={buttons}>
          {message && <Text>{message}</Text>}
          {body}
        </Sheet>,
      );
    });
  }

  return { ask, dialog };
}
