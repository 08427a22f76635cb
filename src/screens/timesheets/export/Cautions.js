import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Notice from '@components/feedback/Notice';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';

function Listed({lines, ...notice}) {
  return lines.length > 0 ? (
    <Notice {...notice}>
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

export default function Cautions({unsettled, repeats, onReview}) {
  const {t} = useTranslation();
  return (
    <>
      <Listed
        tone="yellow"
        title={t('timesheets.export.notFinal')}
        lines={unsettled}
        action={
          onReview && {label: t('timesheets.export.review'), onPress: onReview}
        }
      />
      <Listed
        icon="content-duplicate"
        title={t('timesheets.export.before')}
        lines={repeats}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  text: {flex: 1},
});
