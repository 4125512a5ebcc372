import type { AttachmentKind } from '@senda/domain';

export interface FileReference {
  owner: 'patient' | 'centre';
  id: string;
  kind: AttachmentKind;
}

export interface ViewerFile extends FileReference {
  title: string;
}

export type AttachmentsParamList = {
  FileViewer: { files: ViewerFile[]; initialIndex: number };
};
