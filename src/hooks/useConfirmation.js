import {useState} from 'react';

/**
 * Lets a save wait for a yes or no. `ask(props)` resolves with the answer, and until then `question`
 * holds those props with the `onConfirm` and `onClose` of the sheet that asks.
 */
export default function useConfirmation() {
  const [question, setQuestion] = useState(null);
  const ask = props =>
    new Promise(answer =>
      setQuestion({
        ...props,
        onConfirm: () => answer(true),
        onClose: () => answer(false),
      }),
    ).finally(() => setQuestion(null));
  return [question, ask];
}
