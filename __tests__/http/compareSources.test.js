import {compareSources} from '../../scripts/sources/compareSources';
import {createCrossrefClient} from '../../services/createCrossrefClient';
import {sendWork, startCrossrefServer} from '../support/crossrefServer';

const SOURCE = {
  id: 'example',
  doi: '10.1000/example',
  title: 'First Impressions: A Study',
  year: 2006,
  onlineYear: 2005,
};

async function compareWithServer(sources, respond) {
  const server = await startCrossrefServer(respond);
  const lines = [];
  const {verifyDoi} = createCrossrefClient({baseUrl: server.baseUrl});
  const failureCount = await compareSources(sources, verifyDoi, (line) =>
    lines.push(line),
  );
  server.stop();
  return {failureCount, lines};
}

test.each([
  ['first impressions', 2006, 'ok', 0],
  ['First Impressions: A Study', 2005, 'ok', 0],
  ['Second thoughts', 2006, 'title is "Second thoughts"', 1],
  ['First Impressions', 1999, 'year is 1999', 1],
])(
  'the record "%s" of %i is reported as: %s',
  async (title, year, expected, failureCount) => {
    const result = await compareWithServer([SOURCE], (_, response) =>
      sendWork(response, {title: [title], issued: {'date-parts': [[year]]}}),
    );
    expect(result).toEqual({
      failureCount,
      lines: [`[1/1] example: ${expected}`],
    });
  },
);

test('a failed request does not stop the remaining checks', async () => {
  const {failureCount} = await compareWithServer(
    [SOURCE, SOURCE],
    (_, response) => response.writeHead(404).end(),
  );
  expect(failureCount).toBe(2);
});

test('requests run one at a time', async () => {
  const events = [];
  await compareWithServer([SOURCE, SOURCE], (_, response) => {
    events.push('request');
    setTimeout(() => {
      events.push('response');
      sendWork(response, {});
    }, 20);
  });
  expect(events).toEqual(['request', 'response', 'request', 'response']);
});
