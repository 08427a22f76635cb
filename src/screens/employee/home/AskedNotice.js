import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import useFormats from '@hooks/useFormats';
import {selectAskedClockIn} from '@redux/homeSelectors';

export default function AskedNotice({now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const asked = useSelector(selectAskedClockIn);
  return asked ? (
    <Notice
      tone="yellow"
      icon="account-clock-outline"
      title={t('clock.ask.pendingTitle')}
      text={t('clock.ask.pendingText', {
        day: f.relativeDay(asked, f.dateOf(now)),
        time: f.time(asked),
      })}
    />
  ) : null;
}
