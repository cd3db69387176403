import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { Button } from './button';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type OpenQuestion = Question & { answer: (agreed: boolean) => void };

const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

export function withdrawQuestion(): void {
  useQuestion.getState().question?.answer(false);
}

/** Resolves to false on Cancel, Back or Escape, and when another question takes its place. */
export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    function answer(agreed: boolean): void {
      useQuestion.setState({ question: null });
      resolve(agreed);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export function ConfirmDialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useQuestion((state) => state.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={tw`flex-1 items-center justify-center bg-scrim px-6 py-16`}>
        <ScrollView
          style={tw`w-full max-w-90 grow-0 rounded-3xl bg-canvas`}
          contentContainerStyle={tw`gap-2 p-6`}
        >
          <AppText variant="subheading" centred>
            {title}
          </AppText>
          {message ? (
            <AppText variant="detail" tone="muted" centred>
              {message}
            </AppText>
          ) : null}
          {/* Reversed, so that the keyboard's focus lands on the safe answer first. */}
          <View style={tw`mt-3 flex-col-reverse gap-2`}>
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="secondary"
              onPress={() => answer(false)}
            />
            <Button label={confirmLabel} destructive={destructive} onPress={() => answer(true)} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
