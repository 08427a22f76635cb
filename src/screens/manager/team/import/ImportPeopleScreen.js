import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import DiscardGuard from '@components/forms/DiscardGuard';
import {selectMe} from '@redux/selectors';
import {selectOpenSites} from '@redux/teamSelectors';
import ColumnsStep from './ColumnsStep';
import PreviewStep from './PreviewStep';
import SourceStep from './SourceStep';
import useImport from './useImport';

export default function ImportPeopleScreen({navigation}) {
  const list = useImport();
  const sites = useSelector(selectOpenSites);
  const {locale} = useSelector(selectMe);
  const [text, setText] = useState('');
  const [invitation, setInvitation] = useState({invite: true, locale});
  const [isChoosing, setChoosing] = useState(false);
  const isDone = useRef(false);

  function leave() {
    isDone.current = true;
    if (navigation.isFocused()) navigation.goBack();
  }

  function step() {
    if (!list.answer) {
      const siteIds = sites.length === 1 ? [sites[0].id] : [];
      return (
        <SourceStep
          text={text}
          onText={setText}
          onRead={source => list.preview(source, {siteIds})}
        />
      );
    }
    if (isChoosing)
      return <ColumnsStep list={list} onDone={() => setChoosing(false)} />;
    return (
      <PreviewStep
        list={list}
        invitation={invitation}
        onInvitation={setInvitation}
        onColumns={() => setChoosing(true)}
        onDone={leave}
      />
    );
  }

  return (
    <>
      {step()}
      <DiscardGuard
        dirty={Boolean(text || list.choices?.columns)}
        mayLeave={() => isDone.current}
      />
    </>
  );
}
