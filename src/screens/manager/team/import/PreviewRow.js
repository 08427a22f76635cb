import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Text from '@components/text/Text';
import {selectJobs} from '@redux/jobSelectors';
import {selectSites} from '@redux/selectors';
import {joinFacts} from '@utils/wording';

const OUTCOME_TONES = {
  new: 'green',
  changed: 'blue',
  unchanged: 'slate',
  skipped: 'yellow',
};

function Line({children, color = 'secondary'}) {
  return children ? (
    <Text variant="caption" color={color}>
      {children}
    </Text>
  ) : null;
}

/** What is stored for someone new, or what changes for someone who is here. */
function Facts({person}) {
  const {t} = useTranslation();
  const {outcome, email, payrollId, siteIds, jobIds, was, note} = person;
  const sites = useSelector(selectSites);
  const jobs = useSelector(selectJobs);
  const isNew = outcome === 'new';
  const gained = (ids, had, records) =>
    ids
      .filter(id => isNew || (had && !had.includes(id)))
      .map(id => records[id]?.name);
  const places = joinFacts(
    ...gained(siteIds, was.siteIds, sites),
    ...gained(jobIds, was.jobIds, jobs),
  );
  const id = payrollId && t('peopleImport.row.id', {id: payrollId});
  const hadId =
    was.payrollId && t('peopleImport.row.wasId', {id: was.payrollId});

  return (
    <>
      <Line>
        {joinFacts(
          email ?? t('team.person.noEmail'),
          !('payrollId' in was) && id,
        )}
      </Line>
      {isNew ? (
        <Line>{places}</Line>
      ) : (
        <Line color="text">
          {joinFacts(
            was.name && t('peopleImport.row.wasName', {name: was.name}),
            'payrollId' in was && t('peopleImport.row.gets', {what: id}),
            hadId,
            places && t('peopleImport.row.gets', {what: places}),
          )}
        </Line>
      )}
      <Line color="text">{note}</Line>
    </>
  );
}

/** One person of a staff list, or one row that is skipped. */
function PreviewRow({item}) {
  const {t} = useTranslation();
  const {outcome, name, row, message} = item;
  const place = t('peopleImport.row.number', {row});
  return (
    <RowGroup>
      <ListRow
        label={name || place}
        right={
          <Chip
            tone={OUTCOME_TONES[outcome]}
            label={t(`peopleImport.outcomes.${outcome}`)}
          />
        }>
        {message ? (
          <Line>{joinFacts(name && place, message)}</Line>
        ) : (
          <Facts person={item} />
        )}
      </ListRow>
    </RowGroup>
  );
}

export default memo(PreviewRow);
