import {countedOn, referenceOf} from '@punchwell/rules/privacy';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import Verdict from '@components/feedback/Verdict';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {useMyDataQuery} from '@redux/endpoints/privacy';
import {DataCodeCard} from './DataCode';
import {verdictOf} from './looks';
import useMailContext from './useMailContext';

export default function ReceiptScreen({navigation, route}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const {receipt: given, isNew} = route.params;
  const context = useMailContext(given);
  // The privacy screen, under this one, follows a pending request. A deleted account can't ask.
  const {data} = useMyDataQuery(undefined, {
    skip: given.status !== 'pending' || given.scope === 'account',
  });
  const receipt = data?.requests.find(({id}) => id === given.id) ?? given;
  const {scope, requestedAt, completedAt, counts, withOrg} = receipt;
  const number = !withOrg && receipt.formerNumber;

  return (
    <Screen
      title={t('privacy.receipt.title')}
      offlineText={null}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <Verdict {...verdictOf(t, receipt, context)} style={styles.verdict} />
      {given.dataCode ? <DataCodeCard dataCode={given.dataCode} /> : null}
      <Card>
        <FactRow
          label={t('privacy.receipt.reference')}
          value={referenceOf(receipt)}
        />
        <FactRow
          label={t('privacy.receipt.requested')}
          value={f.dateTime(requestedAt)}
        />
        {completedAt ? (
          <FactRow
            label={t('privacy.receipt.completed')}
            value={f.dateTime(completedAt)}
          />
        ) : null}
      </Card>
      {completedAt && counts ? (
        <Card title={t('privacy.receipt.erased')}>
          {countedOn({scope, counts}).map(name => (
            <FactRow
              key={name}
              label={t(`privacy.receipt.counts.${name}`)}
              value={f.number(counts[name])}
            />
          ))}
        </Card>
      ) : null}
      <Card title={t('privacy.stays')}>
        <Text variant="note" color="secondary">
          {number
            ? t('privacy.receipt.former', {number})
            : t(`privacy.erasures.${withOrg ? 'organisation' : scope}.stays`)}
        </Text>
      </Card>
      {isNew ? (
        <Card title={t('privacy.follows')}>
          <Text variant="note" color="secondary">
            {t(`privacy.erasures.${scope}.follows`)}
          </Text>
        </Card>
      ) : null}
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({
  verdict: {flexGrow: 0, paddingBottom: space.xs},
}));
