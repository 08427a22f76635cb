import {readFileSync} from 'node:fs';
import {mockDisk} from './support/phoneDisk';
import {startPhone} from './support/startPhone';

const CSV = {
  name: 'hours.csv',
  type: 'text/csv',
  content: '\ufeffName\r\nJosé Núñez\r\n',
};

function setUp(os, result = {success: true, message: 'OK'}) {
  const open = jest.fn(async () => result);
  startPhone(os, {
    RNShare: {open, getConstants: () => ({}), isBase64File: async () => false},
  });
  return {open, disk: mockDisk(), ...require('../../device/share')};
}

describe.each(['ios', 'android'])('on %s', os => {
  test('the sheet gets the text as a file in the cache', async () => {
    const {share, open, disk} = setUp(os);
    expect(await share.file(CSV)).toBe(true);
    const [[{url, urls = [url], type}]] = open.mock.calls;
    expect(type).toBe('text/csv');
    expect(urls.map(disk.read)).toEqual([CSV.content]);
    expect(disk.files()).toEqual(['Caches/exports/hours.csv']);
  });

  test('bytes that are no text reach the sheet unchanged', async () => {
    const {share, open} = setUp(os);
    const bytes = Uint8Array.from({length: 256}, (_, value) => value);
    await share.file({...CSV, content: bytes.buffer});
    const [[{url, urls = [url]}]] = open.mock.calls;
    expect([...readFileSync(new URL(urls[0]))]).toEqual([...bytes]);
  });

  test('cancelling is no error', async () => {
    const {share} = setUp(os, {success: false, message: 'CANCELED'});
    expect(await share.file(CSV)).toBe(false);
  });
});

test("a person's name makes a safe file name", async () => {
  const {share, disk} = setUp('android');
  await share.file({...CSV, name: '../José "Pepe" #1 50%.csv'});
  expect(disk.files()).toEqual(['Caches/exports/..-José-Pepe-1-50-.csv']);
});

test('clearing removes every export, and is no error with none', async () => {
  const {share, disk} = setUp('ios');
  await share.clear();
  await share.file(CSV);
  await share.file({...CSV, name: 'more.csv'});
  await share.clear();
  expect(disk.files()).toEqual([]);
});
