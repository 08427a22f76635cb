import {referenceOf} from '@punchwell/rules/privacy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {selectUsers} from '@redux/selectors';
import StatusChip from './StatusChip';

export default function RegisterLine({request}) {
  const {t} = useTranslation();
  const f = useFormats();
  const users = useSelector(selectUsers);
  const {userId, scope, source, requestedBy, requestedAt, status} = request;
  return (
    <Card>
      <Row gap="md">
        <Avatar user={users[userId]} />
        <View style={styles.texts}>
          <Text variant="strong">{f.name(users[userId])}</Text>
          <Text variant="caption" color="secondary">
            {t(`privacy.erasures.${scope}.name`)}
          </Text>
        </View>
        <StatusChip status={status} />
      </Row>
      <Divider />
      <View>
        <FactRow
          label={t('privacy.receipt.requested')}
          value={f.dateTime(requestedAt)}
        />
        <FactRow
          label={t('privacy.register.by')}
          value={
            source === 'manager'
              ? f.name(users[requestedBy])
              : t(`privacy.register.sources.${source}`)
          }
        />
        <FactRow
          label={t('privacy.receipt.reference')}
          value={referenceOf(request)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
