import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

/** Asks in a dialog; true when the user agrees. `Alert.alert` does nothing in a browser. */
export function confirm(texts) {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useQuestion.setState({ question: null });
      resolve(agreed);
    };
    useQuestion.setState({ question: { ...texts, answer } });
  });
}
