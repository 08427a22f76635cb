import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '@components/cards/Card';
import Quote from '@components/text/Quote';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import Difference from './Difference';

/** A period's superseded closings, if it has any. */
export default function Reopenings({period: {superseded, difference}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const by = (name, at) => ({
    name: f.carriedName(name) ?? t('common.someone'),
    when: f.dayTime(at),
  });

  return superseded.length > 0 ? (
    <Card title={t('payroll.reopened.title')}>
      {superseded.map((closing, index) => (
        <Fragment key={index}>
          <Text variant="caption" color="secondary">
            {t('payroll.closedBy', by(closing.closedByName, closing.closedAt))}
            {'\n'}
            {t(
              'payroll.reopened.by',
              by(closing.reopenedByName, closing.reopenedAt),
            )}
          </Text>
          <Quote text={closing.reason} />
        </Fragment>
      ))}
      <Difference difference={difference} />
    </Card>
  ) : null;
}
