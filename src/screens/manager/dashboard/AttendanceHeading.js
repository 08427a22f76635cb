import {useTranslation} from 'react-i18next';
import Card from '@components/cards/Card';
import SearchField from '@components/controls/SearchField';
import EmptyState from '@components/feedback/EmptyState';
import SectionTitle from '@components/text/SectionTitle';

/** What stands over the live list, and in its place when it is empty. */
export default function AttendanceHeading({
  status,
  setStatus,
  query,
  setQuery,
  searchable,
  total,
}) {
  const {t} = useTranslation();
  const showEveryone = {
    label: t('team.dashboard.everyone'),
    onPress: () => setStatus(null),
  };
  const nobody = query.trim()
    ? {picture: 'search', title: t('common.noMatches')}
    : {
        title: t(`team.dashboard.nobody.${status ?? 'working'}`),
        text: status ? null : t('team.dashboard.nobody.text'),
      };

  return (
    <>
      <SectionTitle
        title={
          status ? t(`team.status.${status}`) : t('team.dashboard.whoIsIn')
        }
        action={status && showEveryone}
      />
      {searchable ? (
        <SearchField
          label={t('team.dashboard.search')}
          value={query}
          onChange={setQuery}
        />
      ) : null}
      {total === 0 ? (
        <Card>
          <EmptyState compact {...nobody} />
        </Card>
      ) : null}
    </>
  );
}
