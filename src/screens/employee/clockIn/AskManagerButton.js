import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {selectAskedClockIn} from '@redux/homeSelectors';
import AskManagerSheet from './AskManagerSheet';
import {isSameArrival} from './steps';

/** Asks for a shift to start at `at`, or now, unless a request already covers that. */
export default function AskManagerButton({
  at,
  siteId,
  refusal,
  onAsked,
  ...button
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {time} = useServices();
  const asked = useSelector(selectAskedClockIn);
  const [request, setRequest] = useState(null);
  const start = () => at ?? time.now();

  return (
    <>
      {isSameArrival(asked, start()) ? (
        <Text variant="note" color="secondary" center>
          {t('clock.ask.already', {time: f.time(asked)})}
        </Text>
      ) : (
        <Button
          {...button}
          label={t('clock.ask.button')}
          onPress={() => setRequest({at: start(), siteId, refusal})}
        />
      )}
      <AskManagerSheet
        request={request}
        onAsked={onAsked}
        onClose={() => setRequest(null)}
      />
    </>
  );
}
