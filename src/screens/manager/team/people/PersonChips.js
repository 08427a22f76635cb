import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import Row from '@components/layout/Row';
import {selectSiteList} from '@redux/teamSelectors';
import {PERSON_TAGS} from './personTags';

/** Someone's chips, by tag. Whoever has never signed in has yet to enrol, which goes without saying. */
export function chipsOf(t, user, sites) {
  const held = Object.keys(PERSON_TAGS).filter(tag =>
    PERSON_TAGS[tag].holds(user, sites),
  );
  return held
    .filter(tag => tag !== 'notEnrolled' || !held.includes('neverSignedIn'))
    .map(tag => ({
      tag,
      ...PERSON_TAGS[tag].look,
      label: t([`team.tags.${tag}`, `roles.names.${tag}`]),
    }));
}

export default function PersonChips({user}) {
  const {t} = useTranslation();
  const chips = chipsOf(t, user, useSelector(selectSiteList));
  return chips.length === 0 ? null : (
    <Row wrap gap="xs" style={styles.chips}>
      {chips.map(({tag, ...chip}) => (
        <Chip key={tag} {...chip} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({chips: {marginTop: 6}});
