import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';

export default function OrRule() {
  const {t} = useTranslation();
  return (
    <Row gap="md">
      <Divider style={styles.rule} />
      <Text variant="caption" color="secondary">
        {t('auth.signIn.or')}
      </Text>
      <Divider style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({rule: {flex: 1}});
