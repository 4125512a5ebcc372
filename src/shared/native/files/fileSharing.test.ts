import { readFileSync } from 'node:fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { paths } from '../../../../test/fakes/fakeBlobUtil';
import { nativeFileSharing } from './fileSharing';

jest.mock('react-native-blob-util', () => ({
  ...jest.requireActual<object>('../../../../test/fakes/fakeBlobUtil'),
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function shareSummary(): Promise<void> {
  paths.add('/tmp/generated.pdf');
  jest.mocked(generatePDF).mockResolvedValue({ filePath: '/tmp/generated.pdf' });
  await nativeFileSharing.shareHtmlAsPdf('<p>Summary</p>', 'summary.pdf');
}

beforeEach(() => {
  paths.clear();
  jest.clearAllMocks();
});

describe('nativeFileSharing', () => {
  it('prints on A4 instead of the library’s US Letter', async () => {
    await shareSummary();

    expect(generatePDF).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  });

  it('shares from the cache and treats dismissal as success', async () => {
    await shareSummary();

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///app%20data/cache/files/summary.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('replaces an earlier export of the same name', async () => {
    await shareSummary();
    await shareSummary();

    expect(Share.open).toHaveBeenCalledTimes(2);
  });

  it('uses a copy of the library that does not write the HTML to logcat', () => {
    const source = readFileSync(
      'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
      'utf8',
    );

    expect(source).not.toMatch(/Log\.\w\(.*\$\{?(options|html)/);
  });
});
