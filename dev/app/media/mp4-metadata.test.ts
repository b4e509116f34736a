import { expect, it } from 'vitest';
import { eraseMp4Metadata } from './mp4-metadata';

function createBox(type: string, ...children: Buffer[]) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...children]);
  box.writeUInt32BE(box.length);
  return box;
}

function createMovie(metadataBox: Buffer) {
  return Buffer.concat([
    createBox('ftyp', Buffer.from('isom')),
    createBox('mdat', Buffer.from('samples that spell udta')),
    createBox('moov', createBox('trak', metadataBox), metadataBox),
  ]);
}

it.each(['udta', 'meta'])('erases %s boxes and changes nothing else', (type) => {
  const location = Buffer.from('+32.7767-096.7970/');
  const movie = createMovie(createBox(type, location));
  eraseMp4Metadata(movie);
  expect(movie).toEqual(createMovie(createBox('free', Buffer.alloc(location.length))));
});
