import {StyleSheet} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';

export default function PersonCell({user}) {
  const f = useFormats();
  return (
    <Row gap="md">
      <Avatar user={user} size={30} />
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {f.name(user)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({name: {flexShrink: 1}});
