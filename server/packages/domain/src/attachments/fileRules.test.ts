import { describe, expect, it } from 'vitest';
import {
  ATTACHMENT_KINDS_BY_PARENT,
  findAttachmentKind,
  findFileSizeIssue,
  formatFileSize,
} from './fileRules';
import { attachmentIdsSchema, MAX_ATTACHMENT_BYTES } from './schemas';

function createIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `00000000-0000-4000-8000-00000000000${index}`);
}

describe('findAttachmentKind', () => {
  it('accepts a PDF in a message', () => {
    expect(findAttachmentKind('application/pdf', ATTACHMENT_KINDS_BY_PARENT.message)).toBe('pdf');
  });

  it('refuses a PDF in a symptom report', () => {
    expect(
      findAttachmentKind('application/pdf', ATTACHMENT_KINDS_BY_PARENT.symptomReport),
    ).toBeNull();
  });

  it('refuses SVG, which can carry scripts', () => {
    expect(findAttachmentKind('image/svg+xml', ATTACHMENT_KINDS_BY_PARENT.message)).toBeNull();
  });
});

describe('findFileSizeIssue', () => {
  it.each([
    [0, 'file_empty'],
    [MAX_ATTACHMENT_BYTES, null],
    [MAX_ATTACHMENT_BYTES + 1, 'file_too_large'],
  ])('maps %i bytes to %s', (sizeBytes, expectedIssue) => {
    expect(findFileSizeIssue(sizeBytes)).toBe(expectedIssue);
  });
});

describe('formatFileSize', () => {
  it('rounds a small file up to 1 kB', () => {
    expect(formatFileSize(12, 'en')).toBe('1 kB');
  });

  it('uses a decimal comma for megabytes in Spanish', () => {
    expect(formatFileSize(2.5 * 1024 * 1024, 'es')).toBe('2,5 MB');
  });
});

describe('attachmentIdsSchema', () => {
  it('accepts five ids', () => {
    expect(attachmentIdsSchema.safeParse(createIds(5)).success).toBe(true);
  });

  it('refuses a sixth id', () => {
    expect(attachmentIdsSchema.safeParse(createIds(6)).success).toBe(false);
  });

  it('refuses a repeated id', () => {
    expect(attachmentIdsSchema.safeParse([...createIds(1), ...createIds(1)]).success).toBe(false);
  });
});
