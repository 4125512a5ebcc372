const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const MAX_BOXES_PER_CONTAINER = 10_000;

/**
 * The boxes that playback needs, by container. Every other box is erased, because each camera
 * maker stores the location in its own: `udta`, `meta`, `uuid` (XMP), `sefd` and more.
 */
const PLAYBACK_BOX_TYPES = {
  file: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx'],
  moov: ['mvhd', 'trak', 'mvex', 'iods'],
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
};
const PLAYBACK_HANDLER_TYPES = ['vide', 'soun'];

interface ByteRange {
  payloadStart: number;
  end: number;
}

interface Box extends ByteRange {
  type: string;
  start: number;
}

function readBox(file: Buffer, start: number, containerEnd: number): Box {
  const declaredSize = file.readUInt32BE(start);
  // Size 1 announces a 64-bit size; size 0 extends the box to the end of its container.
  const isLarge = declaredSize === 1;
  const size = isLarge
    ? Number(file.readBigUInt64BE(start + BOX_HEADER_BYTES))
    : declaredSize || containerEnd - start;
  const headerBytes = isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
  if (size < headerBytes || start + size > containerEnd) {
    throw new RangeError(`Box at offset ${start} has invalid size ${size}`);
  }
  const type = file.toString('latin1', start + 4, start + BOX_HEADER_BYTES);
  return { type, start, payloadStart: start + headerBytes, end: start + size };
}

function listBoxes(file: Buffer, container: ByteRange): Box[] {
  const boxes: Box[] = [];
  let offset = container.payloadStart;
  while (offset + BOX_HEADER_BYTES <= container.end) {
    if (boxes.length === MAX_BOXES_PER_CONTAINER) {
      throw new RangeError(`Container holds more than ${MAX_BOXES_PER_CONTAINER} boxes`);
    }
    const box = readBox(file, offset, container.end);
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

function getBox(file: Buffer, container: ByteRange, ...types: string[]): Box {
  const box = listBoxes(file, container).find(child => types.includes(child.type));
  if (!box) {
    throw new RangeError(`Missing box ${types.join(' or ')}`);
  }
  return box;
}

/** Turns the box into zeroed padding of the same size, so that sample offsets stay valid. */
function eraseBox(file: Buffer, box: Box): void {
  file.write('free', box.start + 4, 'latin1');
  file.fill(0, box.payloadStart, box.end);
}

function eraseOtherBoxes(file: Buffer, container: ByteRange, retainedTypes: string[]): void {
  listBoxes(file, container)
    .filter(box => !retainedTypes.includes(box.type))
    .forEach(box => eraseBox(file, box));
}

/** Reads 32-bit field `index` of a box whose payload starts with its version and flags. */
function readField(file: Buffer, box: Box, index: number): number {
  const offset = box.payloadStart + 4 * (index + 1);
  if (offset + 4 > box.end) {
    throw new RangeError(`Box ${box.type} has no field ${index}`);
  }
  return file.readUInt32BE(offset);
}

/** Zeroes a track's samples in `mdat`, following ISO/IEC 14496-12 sections 8.7.3 to 8.7.5. */
function eraseSamples(file: Buffer, media: Box, maxByteCount: number): number {
  const sampleTable = getBox(file, getBox(file, media, 'minf'), 'stbl');
  const sizes = getBox(file, sampleTable, 'stsz');
  const runs = getBox(file, sampleTable, 'stsc');
  const offsets = getBox(file, sampleTable, 'stco', 'co64');
  // The upload limit is far below 4 GB, so the low half of a 64-bit offset is the whole offset.
  const fieldsPerOffset = offsets.type === 'co64' ? 2 : 1;
  const fixedSampleSize = readField(file, sizes, 0);
  const runCount = readField(file, runs, 0);
  const chunkCount = readField(file, offsets, 0);

  let erasedByteCount = 0;
  let sampleIndex = 0;
  let runIndex = 0;
  for (let chunkNumber = 1; chunkNumber <= chunkCount; chunkNumber += 1) {
    if (runIndex + 1 < runCount && readField(file, runs, 3 * runIndex + 4) === chunkNumber) {
      runIndex += 1;
    }
    const sampleCount = readField(file, runs, 3 * runIndex + 2);
    let chunkSize = fixedSampleSize * sampleCount;
    for (let index = 0; fixedSampleSize === 0 && index < sampleCount; index += 1) {
      chunkSize += readField(file, sizes, 2 + sampleIndex + index);
    }
    sampleIndex += sampleCount;
    erasedByteCount += chunkSize;
    if (erasedByteCount > maxByteCount) {
      throw new RangeError('Sample tables describe more bytes than the file holds');
    }
    const chunkOffset = readField(file, offsets, chunkNumber * fieldsPerOffset);
    file.fill(0, chunkOffset, chunkOffset + chunkSize);
  }
  return erasedByteCount;
}

function readHandlerType(file: Buffer, media: Box): string {
  const { payloadStart } = getBox(file, media, 'hdlr');
  return file.toString('latin1', payloadStart + 8, payloadStart + 12);
}

/**
 * Returns a copy of an MP4 or MOV file that holds only its pictures and sound. Tracks of any other
 * kind are erased with their samples, since timed metadata and subtitles can hold a GPS trace.
 * Throws a RangeError when `video` is malformed.
 */
export function stripVideoMetadata(video: Buffer): Buffer {
  const file = Buffer.from(video);
  const wholeFile = { payloadStart: 0, end: file.length };
  const movie = getBox(file, wholeFile, 'moov');
  const movieBoxes = listBoxes(file, movie);
  const isFragmented = movieBoxes.some(box => box.type === 'mvex');
  let remainingByteCount = file.length;

  for (const track of movieBoxes.filter(box => box.type === 'trak')) {
    const media = getBox(file, track, 'mdia');
    if (PLAYBACK_HANDLER_TYPES.includes(readHandlerType(file, media))) {
      eraseOtherBoxes(file, track, PLAYBACK_BOX_TYPES.trak);
      eraseOtherBoxes(file, media, PLAYBACK_BOX_TYPES.mdia);
    } else if (isFragmented) {
      throw new RangeError('Cannot locate the metadata samples of a fragmented file');
    } else {
      remainingByteCount -= eraseSamples(file, media, remainingByteCount);
      eraseBox(file, track);
    }
  }
  eraseOtherBoxes(file, movie, PLAYBACK_BOX_TYPES.moov);
  eraseOtherBoxes(file, wholeFile, PLAYBACK_BOX_TYPES.file);
  return file;
}
