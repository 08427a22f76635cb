import {pickRules} from '@punchwell/rules/payRules';
import {RULE_SETS} from '@punchwell/rules/ruleSets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {mixed, object} from 'yup';
import NotLoaded from '@components/feedback/NotLoaded';
import FormScreen from '@components/forms/FormScreen';
import BrowserClockInField from '@components/inputs/BrowserClockInField';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useSave from '@hooks/useSave';
import useToday from '@hooks/useToday';
import {useSaveOrgMutation} from '@redux/endpoints/payRules';
import {selectOrg} from '@redux/selectors';
import {requiredChoice} from '@utils/schemas';
import {toast} from '@utils/toast';
import usePreview from '../backdating/usePreview';
import RuleFields from '../RuleFields';
import RulesSentence from '../RulesSentence';
import {LIMIT_FIELDS, editedRules, typedRules} from '../ruleValues';
import {ruleChanges, startsLaterText} from '../ruleWording';
import ScheduleFields from '../schedule/ScheduleFields';
import {scheduleOf, scheduleValues} from '../schedule/scheduleValues';
import useHasHours from '../useHasHours';
import PlaceField from './PlaceField';

const SCHEMA = object({
  ruleSet: requiredChoice(),
  ...LIMIT_FIELDS,
  fortnightFrom: mixed()
    .nullable()
    .when('ruleSet', {
      is: name => Boolean(RULE_SETS[name]?.fortnightHours),
      then: requiredChoice,
    }),
  payEvery: requiredChoice(),
  payFrom: requiredChoice(),
});

// An answer that is filled in could be confirmed unseen, so the likely ones are only offered.
const answersSoFar = org => ({
  ...pickRules(org),
  ...scheduleValues(org),
  browserClockIn: org.browserClockIn,
  ruleSet: org.rulesConfirmedAt ? org.ruleSet : null,
});

function Questions(props) {
  const {t} = useTranslation();
  const f = useFormats();
  const today = useToday();
  const org = useSelector(selectOrg);
  const save = useSave();
  const [saveOrg] = useSaveOrgMutation();
  const preview = usePreview();
  // Someone's first clock-in mustn't change the questions under the manager's hands.
  const [hasHours] = useState(props.hasHours);
  const [opened] = useState(() => answersSoFar(org));

  async function isAgreed(answer) {
    const effect = await preview.effectOf(answer);
    const changes = ruleChanges(t, f, [org], pickRules(answer));
    const movesNothing = effect.people.length === 0 && !effect.mealDays;
    return movesNothing || preview.ask({...effect, changes});
  }

  async function confirm(values) {
    const answer = {
      ...editedRules(opened, values),
      ...scheduleOf(org, values),
      browserClockIn: values.browserClockIn,
    };
    if (!(await isAgreed(answer))) return false;
    const saved = await save(saveOrg(answer));
    toast.success(
      startsLaterText(t, f, saved, pickRules(answer), today) ??
        t('payRules.confirm.done'),
    );
    return true;
  }

  return (
    <FormScreen
      title={t('payRules.title')}
      initialValues={opened}
      schema={SCHEMA}
      submitLabel={t('payRules.confirm.action')}
      onSubmit={confirm}
      onSaved={isSaved => isSaved && props.navigation.goBack()}>
      {({values}) => (
        <>
          <PlaceField timeZone={org.timeZone} />
          {values.ruleSet ? (
            <>
              <RulesSentence rules={typedRules(values)}>
                <Text variant="caption">{t('payRules.confirm.notAdvice')}</Text>
              </RulesSentence>
              <RuleFields brief />
            </>
          ) : null}
          <ScheduleFields hasHours={hasHours} />
          <BrowserClockInField />
          {preview.sheet}
        </>
      )}
    </FormScreen>
  );
}

/** Set-up's first step: where the business is, how often it pays and from which day, and whether browsers may clock in. */
export default function ConfirmRulesScreen({navigation}) {
  const {t} = useTranslation();
  const {hasHours, query} = useHasHours();
  return hasHours === undefined ? (
    <Screen title={t('payRules.title')}>
      <NotLoaded query={query} />
    </Screen>
  ) : (
    <Questions hasHours={hasHours} navigation={navigation} />
  );
}
