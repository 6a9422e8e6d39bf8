import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { files } from '../../src/platform/files';

test('a shared file keeps its name and its characters', async () => {
  const json = '{"name":"缺陷 🐛"}';
  await files.share('choices.json', json);

  const [[{ urls, filenames }]] = Share.open.mock.calls;
  const [, base64] = urls[0].split('data:application/json;base64,');
  expect(filenames).toEqual(['choices.json']);
  expect(Buffer.from(base64, 'base64').toString()).toBe(json);
});

test('leaving the picker is no error, but its failing is', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await files.pick()).toBeNull();
  pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
  await expect(files.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
