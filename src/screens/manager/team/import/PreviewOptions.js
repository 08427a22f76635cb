import {LANGUAGES} from '@punchwell/rules/limits';
import {IMPORT_FIELDS, hasNames} from '@punchwell/rules/peopleImport';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Notice from '@components/feedback/Notice';
import SegmentedField from '@components/inputs/SegmentedField';
import SelectField from '@components/inputs/SelectField';
import SwitchField from '@components/inputs/SwitchField';
import {selectOpenSites} from '@redux/teamSelectors';
import {joinFacts} from '@utils/wording';

function Doubts({answer, onColumns}) {
  const {t} = useTranslation();
  const {isGuess, columns, people, unknownSites, unknownJobs} = answer;
  const lacksNames = !hasNames(columns) && people.length === 0;
  return (
    <>
      {isGuess || lacksNames ? (
        <Notice
          tone="yellow"
          text={t(lacksNames ? 'peopleImport.noNames' : 'peopleImport.guessed')}
          action={{label: t('peopleImport.columns.check'), onPress: onColumns}}
        />
      ) : null}
      {Object.entries({unknownSites, unknownJobs}).map(([key, names]) =>
        names.length > 0 ? (
          <Notice
            key={key}
            text={t(`peopleImport.${key}`, {names: names.join(', ')})}
          />
        ) : null,
      )}
    </>
  );
}

/** Above a preview's rows: what was read and how, where the people work, and whether to invite them. */
export default function PreviewOptions({
  list,
  invitation,
  onInvitation,
  onSites,
  onColumns,
}) {
  const {t} = useTranslation();
  const sites = useSelector(selectOpenSites);
  const {source, answer, choices} = list;
  const {columns, people, sheet, sheets} = answer;
  const count = people.filter(
    ({outcome, email}) => outcome === 'new' && email,
  ).length;
  const used = IMPORT_FIELDS.filter(field => field in columns);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          label={source.document?.name ?? t('peopleImport.pasted')}
          detail={t(
            source.document ? 'peopleImport.another' : 'peopleImport.edit',
          )}
          onPress={list.startAgain}
        />
        <ListRow
          icon="table-column"
          label={t('peopleImport.columns.title')}
          detail={joinFacts(
            sheets.length > 1 &&
              t('peopleImport.columns.sheetOf', {sheet, number: sheets.length}),
            used.map(field => t(`peopleImport.fields.${field}`)).join(', '),
          )}
          onPress={onColumns}
        />
      </RowGroup>
      <Doubts answer={answer} onColumns={onColumns} />
      {sites.length > 0 || count > 0 ? (
        <Card>
          {sites.length > 0 ? (
            <SelectField
              multiple
              label={t('peopleImport.sites')}
              hint={
                people.some(
                  ({outcome, siteIds}) =>
                    outcome === 'new' && siteIds.length === 0,
                )
                  ? t('team.person.needsSite')
                  : null
              }
              options={sites.map(({id, name}) => ({value: id, label: name}))}
              value={choices.siteIds}
              onChange={onSites}
            />
          ) : null}
          {count > 0 ? (
            <SwitchField
              label={t('peopleImport.invite.label')}
              hint={t(
                `peopleImport.invite.${invitation.invite ? 'now' : 'later'}`,
                {count},
              )}
              value={invitation.invite}
              onChange={invite => onInvitation({invite})}
            />
          ) : null}
          {count > 0 && invitation.invite ? (
            <SegmentedField
              label={t('peopleImport.invite.language')}
              options={LANGUAGES.map(value => ({
                value,
                label: t('common.languageName', {lng: value}),
              }))}
              value={invitation.locale}
              onChange={locale => onInvitation({locale})}
            />
          ) : null}
        </Card>
      ) : null}
    </>
  );
}
