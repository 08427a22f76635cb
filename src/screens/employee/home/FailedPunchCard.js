import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import Card from '@components/cards/Card';
import IconDisc from '@components/icons/IconDisc';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAction from '@hooks/useAction';
import useAnnouncement from '@hooks/useAnnouncement';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {errorText} from '@utils/errors';
import {toast} from '@utils/toast';
import useOutcomeToast from '../clockIn/useOutcomeToast';
import DiscardSheet from '../waiting/DiscardSheet';

/** A punch that timed out or met a server fault, and the choice of what to do with it. */
export default function FailedPunchCard({punch}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const {punches} = useServices();
  const showOutcome = useOutcomeToast();
  const [discarding, setDiscarding] = useState(null);
  const {run} = useAction(async choice =>
    showOutcome(punch.kind, await choice().catch(toast.error)),
  );
  const title = t(`clock.failed.${punch.kind}`, {time: f.time(punch.at)});
  const reason = errorText(punch.error);
  useAnnouncement(`${title}. ${reason}`);

  return (
    <Card style={styles.card}>
      <Row gap="md" role="alert" style={styles.message}>
        <IconDisc icon="exclamation-thick" tone="coral" size={28} />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="secondary">
            {reason}
          </Text>
        </View>
      </Row>
      <Button
        label={t('clock.failed.save')}
        onPress={() => run(punches.saveForLater)}
      />
      <ButtonRow>
        <Button
          kind="dangerLink"
          label={t('clock.discard.action')}
          onPress={() => setDiscarding(punch)}
        />
        <Button
          kind="link"
          label={t('common.tryAgain')}
          onPress={() => run(punches.tryAgain)}
        />
      </ButtonRow>
      <DiscardSheet punch={discarding} onClose={() => setDiscarding(null)} />
    </Card>
  );
}

const useStyles = makeStyles(({tones, space}) => ({
  card: {
    gap: 0,
    padding: space.md,
    paddingBottom: 0,
    borderWidth: 1.5,
    borderColor: tones.coral,
  },
  message: {alignItems: 'flex-start', marginBottom: space.sm},
  texts: {flex: 1},
}));
