import { randomUUID } from 'node:crypto';
import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_ATTACHMENT_BYTES } from '@senda/domain';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  downloadContent,
  listPaths,
  readFixture,
  uploadAttachment,
} from '../../../test/attachments';
import type { CareTeam } from '../../../test/patientHistory';
import { setUpTestServer } from '../../../test/testServer';
import { MAX_ATTACHMENTS_PER_DAY } from './service';

const server = setUpTestServer();
let team: CareTeam;
let otherCentreTeam: CareTeam;

beforeAll(async () => {
  team = await server.createCareTeam();
  otherCentreTeam = await server.createCareTeam();
});

async function storeFixture(fileName?: string): Promise<string> {
  return (await uploadAttachment(team.patient.api, { fileName }).expect(201)).body.id;
}

async function storeAndDownload(fileName: string, variant = 'full'): Promise<Buffer> {
  return downloadContent(
    team.professional.api,
    `/attachments/${await storeFixture(fileName)}/content?variant=${variant}`,
  );
}

function getStoredPath(id: string): string {
  return path.join(server.services.config.attachmentDirectory, 'patients', team.patient.id, id);
}

function createPdf(sizeBytes: number): Buffer {
  return Buffer.concat([readFixture('leaflet.pdf')], sizeBytes);
}

describe('POST /attachments', () => {
  it('stores a photo without its GPS metadata', async () => {
    const originalMetadata = await sharp(readFixture('photo-with-gps.jpg')).metadata();

    const storedMetadata = await sharp(await storeAndDownload('photo-with-gps.jpg')).metadata();

    expect(originalMetadata).toMatchObject({ exif: expect.any(Buffer), xmp: expect.any(Buffer) });
    expect([storedMetadata.exif, storedMetadata.xmp]).toEqual([undefined, undefined]);
  });

  it('applies the EXIF orientation to the pixels', async () => {
    expect(await sharp(await storeAndDownload('photo-with-gps.jpg')).metadata()).toMatchObject({
      width: 480,
      height: 640,
    });
  });

  it.each(['video-with-gps.mp4', 'video-with-gps.mov'])(
    'stores %s without its GPS metadata',
    async fileName => {
      const video = await storeAndDownload(fileName);

      expect(video).toHaveLength(readFixture(fileName).length);
      expect(video.includes('40.4168')).toBe(false);
    },
  );

  it('types and names a file by its content', async () => {
    const response = await uploadAttachment(team.patient.api, {
      fileName: 'análisis.jpg',
      content: readFixture('leaflet.pdf'),
    });

    expect(response.body).toMatchObject({
      kind: 'pdf',
      mimeType: 'application/pdf',
      fileName: 'análisis.pdf',
    });
  });

  it('removes path separators and control characters from fileName', async () => {
    const response = await uploadAttachment(team.patient.api).field(
      'fileName',
      'left/hand\0rash.heic',
    );

    expect(response.body.fileName).toBe('left hand rash.jpg');
  });

  it('encrypts the file at rest', async () => {
    const storedBytes = await readFile(getStoredPath(await storeFixture('leaflet.pdf')));

    expect(storedBytes.includes('Hand and foot care')).toBe(false);
  });

  it('syncs the attachment to the phone', async () => {
    const { cursor } = await team.patient.pullChanges();

    const id = await storeFixture();

    expect((await team.patient.pullChanges(cursor)).records.attachment).toMatchObject([
      { id, kind: 'image' },
    ]);
  });

  it('accepts a file of exactly 25 MB', async () => {
    const response = await uploadAttachment(team.patient.api, {
      content: createPdf(MAX_ATTACHMENT_BYTES),
    });

    expect(response.body.sizeBytes).toBe(MAX_ATTACHMENT_BYTES);
  });

  it.each([
    [
      'a file over 25 MB',
      () => ({ content: createPdf(MAX_ATTACHMENT_BYTES + 1) }),
      413,
      'file_too_large',
    ],
    ['an empty file', () => ({ content: Buffer.alloc(0) }), 400, 'file_empty'],
    [
      'HTML named as a photo',
      () => ({ content: Buffer.from('<html><p>Hello') }),
      415,
      'file_type_unsupported',
    ],
    [
      'a PDF on a symptom report',
      () => ({ fileName: 'leaflet.pdf', parentType: 'symptomReport' }),
      415,
      'file_type_unsupported',
    ],
    [
      'a truncated photo',
      () => ({ content: readFixture('photo.png').subarray(0, 2000) }),
      422,
      'file_unreadable',
    ],
    [
      'a truncated video',
      () => ({ content: readFixture('video-with-gps.mp4').subarray(0, 2000) }),
      422,
      'file_unreadable',
    ],
  ])(
    'refuses %s and stores nothing',
    async (_name, createOptions, expectedStatus, expectedCode) => {
      const id = randomUUID();

      const response = await uploadAttachment(team.patient.api, { id, ...createOptions() });

      expect([response.status, response.body.code, response.body.field]).toEqual([
        expectedStatus,
        expectedCode,
        'file',
      ]);
      expect(await server.prisma.attachment.count({ where: { id } })).toBe(0);
      expect(await listPaths(server.services.config.attachmentDirectory)).not.toContain(
        getStoredPath(id),
      );
    },
  );

  it('refuses an image of more than 65 megapixels', async () => {
    const content = await sharp({
      create: { width: 8200, height: 8200, channels: 3, background: 'white' },
    })
      .png({ compressionLevel: 1 })
      .toBuffer();

    expect((await uploadAttachment(team.patient.api, { content })).body.code).toBe(
      'image_too_large',
    );
  });

  it('refuses a request without a file', async () => {
    const query = { id: randomUUID(), parentType: 'message', parentId: randomUUID() };

    const response = await team.patient.api.post('/attachments').query(query).send({}).expect(400);

    expect(response.body.field).toBe('file');
  });

  it('stores five of six simultaneous files of one report', async () => {
    const parentId = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => uploadAttachment(team.patient.api, { parentId })),
    );

    expect(responses.flatMap(response => response.body.code ?? [])).toEqual([
      'too_many_attachments',
    ]);
  });

  it('refuses a file beyond the daily limit', async () => {
    const patient = await server.createPatient(team.centreId);
    const { body: attachment } = await uploadAttachment(patient.api);
    await server.prisma.attachment.createMany({
      data: Array.from({ length: MAX_ATTACHMENTS_PER_DAY - 1 }, () => ({
        ...attachment,
        id: randomUUID(),
        patientId: patient.id,
        version: 1,
      })),
    });

    expect((await uploadAttachment(patient.api)).body.code).toBe('daily_attachment_limit');
  });

  it('keeps the first file when an id is replayed', async () => {
    const id = await storeFixture('leaflet.pdf');

    await uploadAttachment(team.patient.api, { id, fileName: 'photo.png' }).expect(201);

    expect(await downloadContent(team.patient.api, `/attachments/${id}/content`)).toEqual(
      readFixture('leaflet.pdf'),
    );
  });

  it('refuses the id of another patient’s attachment', async () => {
    const response = await uploadAttachment(otherCentreTeam.patient.api, {
      id: await storeFixture(),
    });

    expect(response.body.code).toBe('attachment_id_taken');
  });

  it('lets a linked professional send a file to the patient', async () => {
    const { body } = await uploadAttachment(team.professional.api, { patientId: team.patient.id });

    expect((await team.patient.api.get(`/attachments/${body.id}`)).body).toMatchObject({
      id: body.id,
      kind: 'image',
    });
  });

  it('refuses an unlinked professional', async () => {
    const professional = await server.createProfessional(team.centreId);

    expect((await uploadAttachment(professional.api, { patientId: team.patient.id })).status).toBe(
      404,
    );
  });
});

describe.each(['', '/content'])('GET /attachments/{id}%s', suffix => {
  it.each([
    [
      'an unlinked administrator',
      () => server.createProfessional(team.centreId, { isAdministrator: true }),
    ],
    ['another patient', () => server.createPatient(team.centreId)],
    ['a professional of another centre', () => Promise.resolve(otherCentreTeam.professional)],
  ])('answers %s as if the file did not exist', async (_name, createUser) => {
    const { api } = await createUser();
    const unknownIdResponse = await api.get(`/attachments/${randomUUID()}${suffix}`);

    const response = await api.get(`/attachments/${await storeFixture()}${suffix}`).expect(404);

    expect(response.body).toEqual(unknownIdResponse.body);
  });

  it('requires a session', async () => {
    expect((await server.api.get(`/attachments/${await storeFixture()}${suffix}`)).status).toBe(
      401,
    );
  });
});

describe('attachment content', () => {
  it('audits a professional’s download', async () => {
    const where = { patientId: team.patient.id, action: 'getAttachment' };
    const entryCount = await server.prisma.auditEntry.count({ where });

    await storeAndDownload('leaflet.pdf');

    expect(await server.prisma.auditEntry.count({ where })).toBe(entryCount + 1);
  });

  it('serves a thumbnail of 480 pixels', async () => {
    expect(
      await sharp(await storeAndDownload('photo-with-gps.jpg', 'thumbnail')).metadata(),
    ).toMatchObject({ width: 360, height: 480 });
  });

  it('does not serve a file that was replaced on disk by another', async () => {
    const id = await storeFixture();

    await copyFile(getStoredPath(await storeFixture()), getStoredPath(id));

    expect((await team.patient.api.get(`/attachments/${id}/content`)).status).toBe(500);
  });
});

describe('centre files', () => {
  function uploadCentreFile(
    { api }: CareTeam['professional' | 'patient'],
    fileName = 'leaflet.pdf',
  ) {
    return api.post('/centre-files').attach('file', readFixture(fileName), fileName);
  }

  it('serves a leaflet to the centre’s patients', async () => {
    const { body } = await uploadCentreFile(team.professional);

    expect(await downloadContent(team.patient.api, `/centre-files/${body.id}/content`)).toEqual(
      readFixture('leaflet.pdf'),
    );
  });

  it('hides a leaflet from another centre', async () => {
    const { body } = await uploadCentreFile(team.professional).expect(201);

    expect(
      (await otherCentreTeam.professional.api.get(`/centre-files/${body.id}/content`)).status,
    ).toBe(404);
  });

  it('refuses an upload by a patient', async () => {
    expect((await uploadCentreFile(team.patient)).status).toBe(403);
  });

  it('refuses a video', async () => {
    expect((await uploadCentreFile(team.professional, 'video-with-gps.mp4')).body.code).toBe(
      'file_type_unsupported',
    );
  });
});
