import {
  INITIAL_PLAYBACK_STATE,
  reducePlayback,
} from '../../logic/playback/playbackReducer';

const QUEUE = ['scripture', 'rendering', 'beginner'].map((part) => ({
  part,
  durationSec: 30,
}));
const START_EVENTS = [
  {type: 'queueRequested', sectionId: 3, queue: QUEUE},
  {type: 'playbackStarted'},
];

const reduceEvents = (...events) =>
  [...START_EVENTS, ...events].reduce(reducePlayback, INITIAL_PLAYBACK_STATE);
const failTrack = (index) => ({type: 'trackFailed', index});

test('the natural end of the queue sets the status to ended', () => {
  expect(
    reduceEvents({type: 'trackChanged', index: 2}, {type: 'queueEnded'}).status,
  ).toBe('ended');
});

test('a failed track sets the status to error and advances', () => {
  expect(reduceEvents(failTrack(0))).toMatchObject({
    status: 'error',
    index: 1,
    isActive: true,
  });
});

test('a failed last track ends the queue in the error status', () => {
  expect(reduceEvents(failTrack(0), failTrack(1), failTrack(2))).toMatchObject({
    status: 'error',
    isActive: false,
  });
});

test('a repeated error of one track skips once', () => {
  expect(reduceEvents(failTrack(0), failTrack(0)).index).toBe(1);
});

test('a track that fails while paused does not resume playback', () => {
  expect(reduceEvents({type: 'pauseRequested'}, failTrack(0)).status).toBe(
    'paused',
  );
});

test('an event of a replaced queue is ignored', () => {
  const {queueId} = reduceEvents();
  expect(
    reduceEvents(...START_EVENTS, {type: 'queueEnded', queueId}).status,
  ).toBe('playing');
});

test('a seek stays within the track', () => {
  expect(
    reduceEvents({type: 'seekRequested', positionSec: 99}).positionSec,
  ).toBe(30);
});
