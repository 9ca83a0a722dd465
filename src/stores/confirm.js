import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

export function dropQuestion() {
  useQuestion.getState().question?.answer(false);
}

/** Asks in a dialog; true when the user agrees. `Alert.alert` does nothing in a browser. */
export function confirm(texts) {
  dropQuestion();
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useQuestion.setState({ question: null });
      resolve(agreed);
    };
    useQuestion.setState({ question: { ...texts, answer } });
  });
}
