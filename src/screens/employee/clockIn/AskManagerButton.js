import {HOUR_MS, msBetween, toInstant} from '@punchwell/rules/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ReasonSheet from '@components/sheets/ReasonSheet';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {useDevice, useServices} from '@providers/RuntimeProvider';
import {selectAskedClockIn} from '@redux/homeSelectors';
import {WAITING} from '@redux/slices/punches';
import {toast} from '@utils/toast';

/** Asks for a shift to start at `at`, or now. A request made just before it already covers that. */
export default function AskManagerButton({
  at,
  siteId,
  refusal,
  onAsked,
  ...button
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {clock} = useDevice();
  const {punches} = useServices();
  const asked = useSelector(selectAskedClockIn);
  const [wanted, setWanted] = useState(null);
  const start = () => at ?? toInstant(clock.now());

  async function ask(note) {
    const request = {at: wanted, siteId, refusal, note};
    const {status} = await punches.askManager(request);
    toast.success(
      status === WAITING ? t('clock.ask.saved') : t('clock.ask.sent'),
    );
    await onAsked?.();
  }

  return (
    <>
      {asked && msBetween(asked, start()) < HOUR_MS ? (
        <Text variant="note" color="secondary" center>
          {t('clock.ask.already', {time: f.time(asked)})}
        </Text>
      ) : (
        <Button
          {...button}
          label={t('clock.ask.button')}
          onPress={() => setWanted(start())}
        />
      )}
      <ReasonSheet
        optional
        visible={wanted !== null}
        title={t('clock.ask.title')}
        text={wanted && t('clock.ask.text', {time: f.time(wanted)})}
        label={t('clock.ask.note')}
        placeholder={t('clock.ask.placeholder')}
        confirmLabel={t('clock.ask.send')}
        onConfirm={ask}
        onClose={() => setWanted(null)}
      />
    </>
  );
}
