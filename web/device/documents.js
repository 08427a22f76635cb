import {failure} from '../../src/device/failure';

function chooseFile() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
  });
  // Safari tells an input of its choice only while it is in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    input.click();
  }).finally(() => input.remove());
}

export const documents = {
  async pick({maxBytes}) {
    const file = await chooseFile();
    if (!file) return null;
    if (file.size > maxBytes) throw failure('import_too_large');
    // A copy, so that what is saved is what was previewed, even if the file is edited meanwhile.
    const bytes = await file.arrayBuffer().catch(error => {
      throw failure('file_unreadable', error);
    });
    return {name: file.name, part: new File([bytes], 'document'), discard() {}};
  },
};
