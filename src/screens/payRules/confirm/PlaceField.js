import {RULE_SET_NAMES} from '@punchwell/rules/ruleSets';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import Field from '@components/inputs/Field';
import Divider from '@components/layout/Divider';
import OptionRow from '@components/sheets/OptionRow';
import OptionsSheet from '@components/sheets/OptionsSheet';
import useFormField from '@hooks/useFormField';
import {likelyRuleSets} from '../likelyAnswers';
import {useFollowRuleSet} from '../RuleFields';
import {ruleSetOption} from '../ruleWording';

/** Chooses the rule set by where the business is. The places in its `timeZone` take one tap. */
export default function PlaceField({timeZone}) {
  const {t} = useTranslation();
  const onChange = useFollowRuleSet();
  const field = useFormField({name: 'ruleSet', onChange});
  const [browsing, setBrowsing] = useState(false);
  const shown = new Set([...likelyRuleSets(timeZone), field.value]);
  const label = t('payRules.confirm.where');

  return (
    <Field ref={field.ref} label={label} error={field.error}>
      <Card outlined style={styles.rows}>
        {[...shown].filter(Boolean).map(name => (
          <Fragment key={name}>
            <OptionRow
              label={t(`payRules.sets.${name}.name`)}
              detail={t(`payRules.sets.${name}.detail`)}
              checked={name === field.value}
              onPress={() => field.setValue(name)}
            />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          label={t('payRules.confirm.elsewhere')}
          detail={t('payRules.confirm.elsewhereDetail')}
          onPress={() => setBrowsing(true)}
        />
      </Card>
      <OptionsSheet
        visible={browsing}
        onClose={() => setBrowsing(false)}
        title={label}
        options={RULE_SET_NAMES.map(name => ruleSetOption(t, name))}
        value={field.value}
        onSelect={field.setValue}
      />
    </Field>
  );
}

const styles = StyleSheet.create({rows: {gap: 0, paddingVertical: 0}});
