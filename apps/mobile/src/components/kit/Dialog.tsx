import type { ReactElement } from 'react';
import { useObserved } from '../../hooks/useObserved';
import { i18n } from '../../i18n';
import { createStore } from '../../utils/store';
import { AppText } from './AppText';
import { Button, type ButtonLook } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface Question<Answer> {
  title: string;
  message?: string;
  /** Those with an icon are the rows of a menu, and the rest are buttons. */
  options: readonly { value: Answer; label: string; look?: ButtonLook; icon?: IconName }[];
}

type OpenQuestion = Question<unknown> & { answer(value: unknown): void };

const openQuestion = createStore<OpenQuestion | null>(null);

export function dismissQuestion(): void {
  openQuestion.get()?.answer(null);
}

/** A question or a menu. Resolves to the chosen value, or to null when it is dismissed. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | null> {
  dismissQuestion();
  return new Promise((resolve) => {
    openQuestion.set({
      ...question,
      answer(value) {
        openQuestion.set(null);
        resolve(value as Answer | null);
      },
    });
  });
}

export async function askToConfirm(question: {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}): Promise<boolean> {
  const look = question.destructive ? 'danger' : 'primary';
  const options = [
    { value: true, label: question.confirmLabel, look },
    { value: false, label: i18n.t('common.cancel') },
  ] as const;
  return (await ask({ ...question, options })) === true;
}

export function DialogHost(): ReactElement | null {
  const question = useObserved(openQuestion);
  if (!question) return null;
  return (
    <Sheet title={question.title} onClose={() => question.answer(null)}>
      {!!question.message && <AppText ink="muted">{question.message}</AppText>}
      {question.options.map(({ value, label, look = 'secondary', icon }) => {
        const onPress = (): void => question.answer(value);
        const ink = look === 'danger' ? look : undefined;
        return icon ? (
          <ListRow key={label} title={label} trailing={null} {...{ icon, ink, onPress }} />
        ) : (
          <Button key={label} {...{ label, look, onPress }} />
        );
      })}
    </Sheet>
  );
}
