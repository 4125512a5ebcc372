import type { CSSProperties, ReactElement } from 'react';
import type { FileViewProps } from '../../../src/shared/services/fileServices';

const FILL_STYLE: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function BrowserPdfView({ uri, label }: FileViewProps): ReactElement {
  return <iframe src={`${uri}#toolbar=0&view=FitH`} title={label} style={FILL_STYLE} />;
}

export function BrowserVideoView({ uri, label, onError }: FileViewProps): ReactElement {
  return (
    <video src={uri} aria-label={label} controls autoPlay onError={onError} style={FILL_STYLE} />
  );
}
