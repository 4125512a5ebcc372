import { themes } from '@senda/theme';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import type { FileSharing } from '../../services/fileServices';
import { convertPathToUri, prepareTargetPath } from './filePaths';

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the document's `@page` margin, and Android ignores this option. */
const PAGE_MARGIN_POINTS = 40;

/** Android's share provider exposes only the cache, which sign-out also empties. */
function prepareSharedPath(fileName: string): Promise<string> {
  return prepareTargetPath({ directory: 'cache', name: fileName });
}

async function openShareSheet(path: string, mimeType: string): Promise<void> {
  await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
}

async function shareHtmlAsPdf(html: string, fileName: string): Promise<void> {
  const { filePath } = await generatePDF({
    html,
    ...A4_POINTS,
    padding: PAGE_MARGIN_POINTS,
    bgColor: themes.light.colors.surface,
    shouldPrintBackgrounds: true,
  });
  // Renamed here, because Android would append random digits to the library's `fileName`.
  const path = await prepareSharedPath(fileName);
  await BlobUtil.fs.mv(filePath, path);
  await openShareSheet(path, 'application/pdf');
}

async function shareJson(json: string, fileName: string): Promise<void> {
  const path = await prepareSharedPath(fileName);
  await BlobUtil.fs.writeFile(path, json, 'utf8');
  await openShareSheet(path, 'application/json');
}

export const nativeFileSharing: FileSharing = { shareHtmlAsPdf, shareJson };
