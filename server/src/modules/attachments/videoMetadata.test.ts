import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readFixture } from '../../../test/attachments';
import { stripVideoMetadata } from './videoMetadata';

const LATITUDE = '40.4168';

function readMediaData(video: Buffer): Buffer {
  const start = video.indexOf('mdat') - 4;
  return video.subarray(start, start + video.readUInt32BE(start));
}

describe('stripVideoMetadata', () => {
  it.each([
    ['user data', 'video-with-gps.mp4', LATITUDE],
    ['XMP', 'video-with-gps.mp4', 'Madrid'],
    ['QuickTime keys', 'video-with-gps.mov', LATITUDE],
    ['a timed track', 'video-with-gps-track.mp4', LATITUDE],
  ])('removes a location stored in %s', (_storage, fileName, location) => {
    const video = readFixture(fileName);

    expect(video.includes(location)).toBe(true);
    expect(stripVideoMetadata(video).includes(location)).toBe(false);
  });

  it('leaves the picture and sound samples at their offsets', () => {
    const video = readFixture('video-with-gps.mov');

    const strippedVideo = stripVideoMetadata(video);

    expect(strippedVideo.indexOf(readMediaData(video))).toBe(video.indexOf('mdat') - 4);
  });

  it('retains only the picture and sound tracks', () => {
    const strippedVideo = stripVideoMetadata(readFixture('video-with-gps-track.mp4'));

    expect(strippedVideo.toString('latin1').match(/(?<=hdlr\0{8})\w{4}/g)).toEqual([
      'vide',
      'soun',
    ]);
  });

  it('refuses a truncated file', () => {
    expect(() => stripVideoMetadata(readFixture('video-with-gps.mp4').subarray(0, 3000))).toThrow(
      RangeError,
    );
  });

  it('either keeps the length or throws a RangeError for a damaged file', () => {
    const video = readFixture('video-with-gps-track.mp4');
    const offsetArbitrary = fc.integer({ min: video.indexOf('moov') - 4, max: video.length - 1 });

    fc.assert(
      fc.property(offsetArbitrary, fc.nat(255), (offset, byte) => {
        try {
          return (
            stripVideoMetadata(Buffer.from(video).fill(byte, offset, offset + 1)).length ===
            video.length
          );
        } catch (error) {
          return error instanceof RangeError;
        }
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
