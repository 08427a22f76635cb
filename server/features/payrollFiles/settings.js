import {refuseProblem} from '@punchwell/rules/entryChecks';
import {
  fileSettings,
  fileSettingsProblem,
} from '@punchwell/rules/payrollFormats';

const withoutBlanks = values =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value));

export async function readSettings({store}, orgId, format) {
  const org = await store.get('orgs', {id: orgId});
  return fileSettings(format, org.fileSettings[format]);
}

/** Makes a format the organisation's usual one. What `changes` leaves out stays, and a blank goes back to its preset. */
export const saveSettings = (ctx, orgId, format, changes) =>
  ctx.write(orgId, async w => {
    const all = (await w.org()).fileSettings;
    const merged = name =>
      withoutBlanks({...all[format]?.[name], ...changes[name]});
    const saved = {settings: merged('settings'), codes: merged('codes')};
    refuseProblem(fileSettingsProblem(format, saved));
    await w.update('orgs', orgId, {
      payrollFormat: format,
      fileSettings: {...all, [format]: saved},
    });
    return fileSettings(format, saved);
  });
