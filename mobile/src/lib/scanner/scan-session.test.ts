import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BARCODE_WINDOW_MS, createScanSession } from './scan-session';

const CIVIC_VIN = '2HGFG1B89BH500110';
const PRIUS_VIN = 'JTDKB20UX77600401';

/** A rotated copy's URI is its angle. */
function createFixture(textByDegrees: Record<string, string> = {}, barcodes: string[] = []) {
  const recognizer = {
    createRotatedCopy: vi.fn(async (_: string, degrees: number) => String(degrees)),
    recognizeText: vi.fn(async (uri: string) => textByDegrees[uri] ?? ''),
    readBarcodes: async () => barcodes,
    discardImage: vi.fn(),
  };
  const reportError = vi.fn();
  const session = createScanSession(recognizer, reportError);
  const { getState } = session.store;
  const scanPhoto = () => session.scanPhoto(async () => 'photo').then(getState);
  return { recognizer, reportError, session, getState, scanPhoto };
}

describe('a photo', () => {
  it.each([0, 90, 180, 270])('gives a VIN that is readable at %i degrees', async (degrees) => {
    const { scanPhoto } = createFixture({ [degrees]: `VIN ${CIVIC_VIN}` });
    expect(await scanPhoto()).toEqual({ status: 'found', vin: CIVIC_VIN });
  });

  it('is not turned after a VIN is found', async () => {
    const { scanPhoto, recognizer } = createFixture({ 0: CIVIC_VIN });
    await scanPhoto();
    expect(recognizer.recognizeText).toHaveBeenCalledOnce();
  });

  it('gives one VIN when its text and barcode agree', async () => {
    const { scanPhoto } = createFixture({ 0: CIVIC_VIN }, [`I${CIVIC_VIN}`]);
    expect(await scanPhoto()).toEqual({ status: 'found', vin: CIVIC_VIN });
  });

  it('gives a choice when its text and barcode differ', async () => {
    const { scanPhoto } = createFixture({ 0: CIVIC_VIN }, [PRIUS_VIN]);
    expect(await scanPhoto()).toEqual({ status: 'ambiguous', vins: [PRIUS_VIN, CIVIC_VIN] });
  });

  it('offers a repaired VIN without opening it', async () => {
    const { scanPhoto } = createFixture({ 0: '2HGFG1B89BHS00110' });
    expect(await scanPhoto()).toMatchObject({
      status: 'notFound',
      nearMiss: expect.stringMatching(/^2HGFG1B89BH/),
    });
  });

  it('is deleted with all its copies', async () => {
    const { scanPhoto, recognizer } = createFixture();
    await scanPhoto();
    expect(recognizer.discardImage.mock.calls.flat()).toEqual(['0', '90', '270', '180', 'photo']);
  });

  it('reports a failure of recognition', async () => {
    const { scanPhoto, recognizer, reportError } = createFixture();
    const error = new Error('Text recognition failed');
    recognizer.recognizeText.mockRejectedValue(error);
    expect(await scanPhoto()).toEqual({ status: 'failed' });
    expect(reportError).toHaveBeenCalledWith(error);
  });

  it('returns to aiming when the picker is canceled', async () => {
    const { session, getState } = createFixture();
    await session.scanPhoto(async () => null);
    expect(getState()).toEqual({ status: 'aiming' });
  });

  it('opens nothing once the user has switched to typing', async () => {
    const { scanPhoto, recognizer, session } = createFixture();
    recognizer.recognizeText.mockImplementation(async () => {
      session.startTyping();
      return CIVIC_VIN;
    });
    expect(await scanPhoto()).toEqual({ status: 'typing' });
  });
});

describe('live barcodes', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it.each([
    ['give a repeated VIN once', [`I${CIVIC_VIN}`, CIVIC_VIN], { status: 'found', vin: CIVIC_VIN }],
    [
      'give a choice of two VINs in view',
      [CIVIC_VIN, PRIUS_VIN],
      { status: 'ambiguous', vins: [CIVIC_VIN, PRIUS_VIN] },
    ],
    ['without a VIN are ignored', ['11111111111111111', 'LOT 4417'], { status: 'aiming' }],
  ])('%s', (_, contents, expected) => {
    const { session, getState } = createFixture();
    for (const content of contents) session.addBarcode(content);
    vi.advanceTimersByTime(BARCODE_WINDOW_MS);
    expect(getState()).toEqual(expected);
  });

  it('do not interrupt typing', () => {
    const { session, getState } = createFixture();
    session.addBarcode(CIVIC_VIN);
    session.startTyping();
    session.addBarcode(CIVIC_VIN);
    vi.advanceTimersByTime(BARCODE_WINDOW_MS);
    expect(getState()).toEqual({ status: 'typing' });
  });
});
