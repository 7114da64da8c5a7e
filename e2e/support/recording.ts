import { loadOfficialContent } from '../../scripts/papers/official-content';
import { NO_PACK } from '../../scripts/web/test-builds';

const RATE = 4000;

/** A WAV file of a quiet hum. It stands in for a recording, and is in no build. */
export function clip(seconds) {
  const samples = Buffer.alloc(
    seconds * RATE,
    Buffer.from([128, 130, 132, 130, 128, 126, 124, 126]),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  [16, 0x10001, RATE, RATE, 0x80001].forEach((word, at) => header.writeUInt32LE(word, 16 + 4 * at));
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

/** A browser seeks only in a file whose server answers for a part of it. */
function sendClip(route, seconds) {
  const file = clip(seconds);
  const from = Number(/\d+/.exec(route.request().headers().range ?? '0')[0]);
  return route.fulfill({
    status: 206,
    contentType: 'audio/wav',
    headers: {
      'accept-ranges': 'bytes',
      'content-range': `bytes ${from}-${file.length - 1}/${file.length}`,
    },
    body: file.subarray(from),
  });
}

/**
 * Answers for the board's server, so that no request reaches it. `reply` is "clip", "missing" or
 * "silence", and can be changed on the returned object, which also lists the `requests`.
 */
export async function standInForBoard(page, { reply = 'clip', seconds = 1265 } = {}) {
  const addresses = loadOfficialContent(NO_PACK).recordings.map(({ remoteUrl }) => remoteUrl);
  const board = { reply, requests: [] };
  await page.route(
    ({ href }) => addresses.includes(href),
    async (route) => {
      board.requests.push(route.request().url());
      if (board.reply === 'clip') await sendClip(route, seconds);
      if (board.reply === 'missing') await route.fulfill({ status: 404, body: 'Not found' });
    },
  );
  return board;
}
