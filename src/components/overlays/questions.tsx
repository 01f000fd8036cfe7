import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { Button, type ButtonVariant } from '../controls/button';
import { Text } from '../display/text';
import { Dialog } from './dialog';

type Question = {
  title: string;
  message: string;
  dismiss?: string;
  /** Puts the way out above the replies, so that two questions in a row are not answered in one place. */
  dismissFirst?: boolean;
};
type Reply = { label: string; variant?: ButtonVariant };
type Asked = Question & { replies: Reply[]; onSettled: (reply?: Reply) => void };

const useQuestion = create<{ asked?: Asked; isOpen: boolean; reply?: Reply }>(() => ({ isOpen: false }));

/** Resolves once the dialog has gone, with nothing if it was dismissed. A second tap asks no second question. */
export function ask<Option extends Reply>(
  question: Question,
  replies: Option[],
): Promise<Option | undefined> {
  if (useQuestion.getState().isOpen) return Promise.resolve(undefined);
  settle();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const onSettled = (reply?: Reply) => resolve(replies.find((option) => option === reply));
    useQuestion.setState({ asked: { ...question, replies, onSettled }, isOpen: true, reply: undefined });
  });
}

export const confirm = async (question: Question, reply: Reply): Promise<boolean> =>
  (await ask(question, [reply])) === reply;

function answer(reply?: Reply) {
  if (useQuestion.getState().isOpen) useQuestion.setState({ isOpen: false, reply });
}

function settle() {
  const { asked, reply } = useQuestion.getState();
  if (!asked) return;
  useQuestion.setState({ asked: undefined, isOpen: false });
  asked.onSettled(reply);
}

/** Mounted by the frame in front, since iOS presents a dialog only from the topmost screen. */
export function QuestionHost() {
  const { asked, isOpen } = useQuestion();
  // Leaving the screen withdraws its question.
  useEffect(() => settle, []);
  if (!asked) return null;

  const dismiss = <Button variant="outline" label={asked.dismiss ?? 'Cancel'} onPress={answer} />;
  const footer = (
    <>
      {asked.dismissFirst && dismiss}
      {asked.replies.map((reply) => (
        <Button key={reply.label} label={reply.label} variant={reply.variant} onPress={() => answer(reply)} />
      ))}
      {!asked.dismissFirst && dismiss}
    </>
  );
  return (
    <Dialog
      key={asked.title}
      isOpen={isOpen}
      title={asked.title}
      footer={footer}
      onDismiss={() => answer()}
      onHidden={settle}
    >
      <Text tone="quiet" className="px-1">
        {asked.message}
      </Text>
    </Dialog>
  );
}
