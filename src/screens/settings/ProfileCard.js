import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import Card from '@components/cards/Card';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {selectOrg} from '@redux/selectors';

export default function ProfileCard({me, ...opener}) {
  const {t} = useTranslation();
  const org = useSelector(selectOrg);
  return (
    <Card {...opener} accessibilityHint={t('settings.profile.title')}>
      <Row gap="md">
        <Avatar user={me} size={56} />
        <View style={styles.texts}>
          <Text variant="section" numberOfLines={2}>
            {me.name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {me.email}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {t(`roles.names.${me.role}`)} · {org?.name}
          </Text>
        </View>
        <Icon name="chevron-right" color="placeholder" style={styles.chevron} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
  chevron: {marginLeft: -8, marginRight: -4},
});
