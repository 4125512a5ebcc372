import type { FileSharing } from '../../../src/shared/services/fileServices';

function downloadText(text: string, fileName: string, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return Promise.resolve();
}

/** A download plays the share sheet. The summary stays HTML, which the browser can print. */
export const browserFileSharing: FileSharing = {
  shareHtmlAsPdf: (html, fileName) =>
    downloadText(html, fileName.replace(/\.pdf$/, '.html'), 'text/html'),
  shareJson: (json, fileName) => downloadText(json, fileName, 'application/json'),
};
