import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { contentsByUri } from '@/tests/support/fileSystemMock';

import { deviceFiles } from './files';
import { devicePrinter } from './printer';
import { createDeviceRecoveryFile } from './recoveryFile';

jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/fileSystemMock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ base64: 'pdf' })),
}));
jest.mock('expo-sharing', () => ({}));

beforeEach(() => contentsByUri.clear());

describe('the recovery file', () => {
  const recoveryFile = createDeviceRecoveryFile('cupel');
  const directory = Platform.select({ ios: 'cache', android: 'document' });

  it('is one file outside cloud backup', async () => {
    await recoveryFile.writeText('first');
    await recoveryFile.writeText('second');

    expect([...contentsByUri]).toEqual([[`${directory}/cupel-recovery.json`, 'second']]);
  });

  it('survives an interrupted move', async () => {
    contentsByUri.set(`${directory}/cupel-recovery.pending`, 'pending');

    expect(await recoveryFile.readText()).toBe('pending');
  });
});

describe('deviceFiles', () => {
  it('deletes only the temporary directories', async () => {
    contentsByUri
      .set('cache/cupel-recovery.json', '')
      .set('cache/Print/1.pdf', '')
      .set('cache/DocumentPicker/1.csv', '');
    await deviceFiles.writeExport('holdings.csv', new Uint8Array(1));

    await deviceFiles.deleteTemporaryFiles();

    expect([...contentsByUri.keys()]).toEqual(['cache/cupel-recovery.json']);
  });

  it('measures a picked file whose provider reports no size', async () => {
    contentsByUri.set('cache/DocumentPicker/1', 'abc');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ name: 'stack.csv', uri: 'cache/DocumentPicker/1', lastModified: 0 }],
    });

    expect(await deviceFiles.pickFile()).toMatchObject({ name: 'stack.csv', byteCount: 3 });
  });
});

describe('devicePrinter', () => {
  beforeEach(async () => {
    await devicePrinter.createPdf('<p>', 'schedule.pdf');
  });

  it('requests A4', () => {
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
  });

  it('writes the PDF under its export name', () => {
    expect(contentsByUri.get('cache/Exports/schedule.pdf')).toBe('pdf');
  });

  it('resolves when the user cancels', async () => {
    jest
      .mocked(printAsync)
      .mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(devicePrinter.printPdf('uri')).resolves.toBeUndefined();
  });

  it('rejects on any other error', async () => {
    jest.mocked(printAsync).mockRejectedValue(new Error('no printer'));

    await expect(devicePrinter.printPdf('uri')).rejects.toThrow('no printer');
  });
});
