import {checkSource} from '../../logic/sources/sourceChecks';
import {createCrossrefClient} from '../../services/createCrossrefClient';
import {sendWork, startCrossrefServer} from '../support/crossrefServer';
import {DEVICE} from '../support/records';

const WORK = {
  title: ['An example article'],
  issued: {'date-parts': [[2019, 5]]},
};

let server;

afterEach(() => server.stop());

async function checkWithServer(respond, doi = '10.1000/example') {
  server = await startCrossrefServer(respond);
  const {verifyDoi} = createCrossrefClient({baseUrl: server.baseUrl});
  return checkSource(doi, undefined, {
    ...DEVICE,
    verifyDoi,
    isOnline: async () => true,
  });
}

const checkWork = (changes, doi) =>
  checkWithServer(
    (_, response) => sendWork(response, {...WORK, ...changes}),
    doi,
  );

describe('the request', () => {
  test('is a GET of the DOI, encoded once, with no query', async () => {
    await checkWork({}, '10.1002/(SICI)1099<1::A>3.0.CO;2-#');
    expect(server.requests).toMatchObject([
      {
        method: 'GET',
        url: '/works/10.1002%2F(SICI)1099%3C1%3A%3AA%3E3.0.CO%3B2-%23',
      },
    ]);
  });

  test('has only the headers of the transport', async () => {
    await checkWork();
    expect(Object.keys(server.requests[0].headers).sort()).toEqual([
      'accept-encoding',
      'connection',
      'host',
      'user-agent',
    ]);
  });
});

test.each([
  [
    'a plain record',
    {},
    {ok: true, title: 'An example article', year: 2019, isRetracted: false},
  ],
  [
    'tags',
    {
      title: [
        '<i>Homo</i> <scp>DNA</scp> <mml:mi mathvariant="bold">x</mml:mi>',
      ],
    },
    {title: 'Homo DNA x'},
  ],
  [
    'entities',
    {title: ['Mind &amp; body&#8217;s &lt;i&gt;caf&eacute;&lt;/i&gt;']},
    {title: 'Mind & body’s café'},
  ],
  ['newlines', {title: ['Two\n      lines ']}, {title: 'Two lines'}],
  [
    'comparisons',
    {title: ['When p < 0.05 and n > 9, a<b and c>d']},
    {title: 'When p < 0.05 and n > 9, a<b and c>d'},
  ],
  [
    'a subtitle',
    {subtitle: ['A sequel']},
    {title: 'An example article: A sequel'},
  ],
  ['no title key', {title: undefined}, {ok: true, title: null}],
  ['an empty title list', {title: []}, {ok: true, title: null}],
  ['a null date', {issued: {'date-parts': [[null]]}}, {ok: true, year: null}],
  [
    'an online year before the print year',
    {'published-print': {'date-parts': [[2020]]}},
    {ok: true, year: 2019},
  ],
  [
    'a retraction',
    {'updated-by': [{type: 'correction'}, {type: 'retraction'}]},
    {isRetracted: true},
  ],
  [
    'a correction',
    {'updated-by': [{type: 'correction'}]},
    {isRetracted: false},
  ],
])('reads a work with %s', async (_, changes, expected) => {
  expect(await checkWork(changes)).toMatchObject(expected);
});

test.each([
  [404, 'Resource not found.'],
  [429, '<html>Too many requests</html>'],
  [503, '<html>Unavailable</html>'],
  [200, '<html>Sign in to this network</html>'],
  [
    200,
    '{"status": "ok", "message-type": "work-list", "message": {"items": []}}',
  ],
  [200, 'null'],
])('status %i with the body %s is a failed check', async (statusCode, body) => {
  const check = await checkWithServer((_, response) =>
    response.writeHead(statusCode).end(body),
  );
  expect(check).toMatchObject({ok: false, title: null, year: null});
});

test('an aliased DOI is followed and recorded under the requested DOI, lowercased', async () => {
  const check = await checkWithServer(
    (request, response) =>
      request.url === '/works/prime'
        ? sendWork(response, WORK)
        : response.writeHead(301, {Location: '/works/prime'}).end(),
    '10.1000/ALIAS',
  );
  expect(check).toMatchObject({ok: true, doi: '10.1000/alias'});
});

test('a response that stalls midway is abandoned at the 8 s timeout', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const check = await checkWithServer((_, response) => {
    response.write('{"status": "ok", "mess', () =>
      jest.advanceTimersByTime(8000),
    );
  });
  jest.useRealTimers();
  expect(check.ok).toBe(false);
});
