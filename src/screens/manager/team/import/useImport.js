import {useEffect, useRef, useState} from 'react';
import useSave from '@hooks/useSave';
import {useImportPeopleMutation} from '@redux/endpoints/team';

/**
 * One staff list on its way in. A `source` is a picked `document` or a pasted `text`, and `choices`
 * say how to read it. Both stand with the `answer` that they gave, so what is saved is what was shown.
 */
export default function useImport() {
  const [send] = useImportPeopleMutation();
  const saveAndSync = useSave();
  const [shown, setShown] = useState(null);
  const [asking, setAsking] = useState(null);
  const latest = useRef(null);

  const document = shown?.source.document;
  useEffect(() => () => void document?.discard(), [document]);
  useEffect(() => () => void (latest.current = null), []);

  const request = ({document: picked, text}, fields) =>
    send({file: picked?.part, text, ...fields});

  /** Resolves with whether the answer is now shown. It rejects if there is none, and what was shown stays. */
  async function preview(source, choices) {
    const asked = {source, choices};
    latest.current = asked;
    setAsking(asked);
    let isShown = false;
    try {
      const answer = await request(source, {
        ...choices,
        preview: true,
      }).unwrap();
      isShown = latest.current === asked;
      if (isShown) setShown({...asked, answer});
      return isShown;
    } finally {
      if (latest.current === asked) setAsking(null);
      if (!isShown && source.document !== document) source.document?.discard();
    }
  }

  function save(fields) {
    const {columns, hasHeadings, sheet} = shown.answer;
    const read = {columns, hasHeadings, sheet};
    return saveAndSync(
      request(shown.source, {...shown.choices, ...read, ...fields}),
    );
  }

  const choices = (asking ?? shown)?.choices;
  return {
    source: shown?.source,
    answer: shown?.answer,
    choices,
    isReading: asking !== null,
    preview,
    choose: changes => preview(shown.source, {...choices, ...changes}),
    save,
    startAgain() {
      latest.current = null;
      setAsking(null);
      setShown(null);
    },
  };
}
