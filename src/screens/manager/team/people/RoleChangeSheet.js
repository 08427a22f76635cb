import {SITE_PEOPLE, reachOf} from '@punchwell/rules/access';
import {assignedSites} from '@punchwell/rules/geofence';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {selectUserId} from '@redux/selectors';
import {selectSiteList} from '@redux/teamSelectors';
import Consequences from '../Consequences';

const ICONS = {sees: 'eye-outline', does: 'pencil-outline', never: 'cancel'};

/** Says what a role gives, before `person` is saved with it. */
export default function RoleChangeSheet({person, ...sheet}) {
  const {t} = useTranslation();
  const {id, name, role} = person;
  const isMe = useSelector(selectUserId) === id;
  const sites = assignedSites(person, useSelector(selectSiteList))
    .map(site => site.name)
    .join(', ');
  const isBoundToSites = reachOf(person, 'seePeople') === SITE_PEOPLE;

  return (
    <ConfirmSheet
      {...sheet}
      visible
      danger={isMe}
      icon="account-key-outline"
      title={t(`roles.change.${role}.title`, {name})}
      confirmLabel={t('roles.change.confirm')}>
      {isMe ? <Notice tone="yellow" text={t('roles.change.own')} /> : null}
      {isBoundToSites && !sites ? (
        <Notice tone="yellow" text={t('roles.change.noSite')} />
      ) : null}
      <Consequences
        lines={[
          isBoundToSites &&
            sites && {
              icon: 'map-marker-outline',
              text: t('roles.change.sites', {sites}),
            },
          ...Object.entries(ICONS).map(([line, icon]) => ({
            icon,
            text: t(`roles.change.${role}.${line}`),
          })),
        ]}
      />
    </ConfirmSheet>
  );
}
