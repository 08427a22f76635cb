import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Notice from '@components/feedback/Notice';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';

export default function Cautions({lines, onReview}) {
  const {t} = useTranslation();
  return lines.length > 0 ? (
    <Notice
      tone="yellow"
      title={t('timesheets.export.notFinal')}
      action={
        onReview && {label: t('timesheets.export.review'), onPress: onReview}
      }>
      {lines.map(line => (
        <Row key={line} style={styles.line}>
          {lines.length > 1 ? (
            <Text aria-hidden variant="note">
              •
            </Text>
          ) : null}
          <Text variant="note" style={styles.text}>
            {line}
          </Text>
        </Row>
      ))}
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  text: {flex: 1},
});
