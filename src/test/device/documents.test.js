import {rmSync} from 'node:fs';
import {mockDisk} from './support/phoneDisk';
import {nativeError, startPhone} from './support/startPhone';

const LIST = 'Name\nJosé Núñez\n';
const LIMIT = {maxBytes: 100};

function setUp(os) {
  const native = {
    pick: jest.fn(async () => {
      const {uri} =
        os === 'ios'
          ? disk.put('tmp/Staff list.csv', LIST)
          : {uri: 'content://files/7'};
      return [
        {uri, name: 'Staff list.csv', size: LIST.length, type: 'text/csv'},
      ];
    }),
    // iOS moves the picker's copy, and both put it in a new folder.
    keepLocalCopy: jest.fn(async ({files: [{uri, fileName}]}) => {
      if (os === 'ios') rmSync(new URL(uri));
      const localUri = disk.put(`Caches/5F0C/${fileName}`, LIST).uri;
      return [{status: 'success', sourceUri: uri, localUri}];
    }),
  };
  startPhone(os, {
    RNDocumentPicker: native,
    RNShare: {getConstants: () => ({})},
  });
  const disk = mockDisk();
  return {
    native,
    disk,
    ...require('../../device/documents'),
    ...require('../../device/share'),
  };
}

describe.each(['ios', 'android'])('on %s', os => {
  test('a picked file can be uploaded until it is discarded, or its owner signs out', async () => {
    const {documents, share, disk} = setUp(os);
    const {name, part, discard} = await documents.pick(LIMIT);
    expect([name, disk.read(part.uri)]).toEqual(['Staff list.csv', LIST]);
    await discard();
    expect(disk.files()).toEqual([]);

    await documents.pick(LIMIT);
    await share.clear();
    expect(disk.files()).toEqual([]);
  });

  test('cancelling is no error, and a file that is too large or can’t be fetched says so', async () => {
    const {documents, native, disk} = setUp(os);
    native.pick.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
    expect(await documents.pick(LIMIT)).toBeNull();

    await expect(documents.pick({maxBytes: 5})).rejects.toMatchObject({
      code: 'import_too_large',
    });
    expect(disk.files()).toEqual([]);
    native.keepLocalCopy.mockResolvedValueOnce([{status: 'error'}]);
    await expect(documents.pick(LIMIT)).rejects.toMatchObject({
      code: 'file_unreadable',
    });
  });
});
