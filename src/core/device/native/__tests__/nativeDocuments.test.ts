import { downloadFile, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { nativeDocuments } from '../nativeDocuments';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  stat: async () => ({ size: 3 }),
  readFile: jest.fn(),
  downloadFile: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  types: { csv: ['text/csv'] },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///App%20Cache/import.csv' }],
}));

it('reads the local copy of a content URI', async () => {
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'pairs.csv' }]);
  await (await nativeDocuments.pickSpreadsheet()).readText();
  expect(readFile).toHaveBeenCalledWith('file:///App Cache/import.csv', 'utf8');
});

it('resolves to null when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await nativeDocuments.pickSpreadsheet()).toBeNull();
});

it('does not open a PDF whose download was refused', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 404 }) });
  await expect(nativeDocuments.openPdf({ fileName: 'label.pdf' })).rejects.toThrow('404');
  expect(viewDocument).not.toHaveBeenCalled();
});

it('deletes the directory that holds downloaded PDFs', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 200 }) });
  await nativeDocuments.openPdf({ fileName: 'label.pdf' });
  await nativeDocuments.deleteDownloads();
  expect(downloadFile.mock.lastCall[0].toFile).toBe(`${unlink.mock.lastCall[0]}/label.pdf`);
});
