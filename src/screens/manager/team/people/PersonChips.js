import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import Row from '@components/layout/Row';
import {selectSiteList} from '@redux/teamSelectors';
import {PERSON_TAGS} from './personTags';

export default function PersonChips({user}) {
  const {t} = useTranslation();
  const sites = useSelector(selectSiteList);
  const held = Object.entries(PERSON_TAGS).filter(([, {holds}]) =>
    holds(user, sites),
  );
  return held.length === 0 ? null : (
    <Row wrap gap="xs" style={styles.chips}>
      {held.map(([name, {look}]) => (
        <Chip
          key={name}
          {...look}
          label={t([`team.tags.${name}`, `roles.names.${name}`])}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({chips: {marginTop: 6}});
