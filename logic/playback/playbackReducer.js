export const AUDIO_RATES = [0.75, 1, 1.25];

export const INITIAL_PLAYBACK_STATE = {
  sectionId: null,
  /** The tracks to play: audio records with `part` and `durationSec`. */
  queue: [],
  /** Identifies the queue, so that late events of a replaced queue are ignored. */
  queueId: 0,
  index: 0,
  status: 'idle',
  positionSec: 0,
  /** True from the start of a queue until it ends, fails on its last track or stops. */
  isActive: false,
  errorCount: 0,
};

/** Returns whether audio is playing or about to play. */
export function isAdvancing({isActive, status}) {
  return isActive && status !== 'paused';
}

function advanceQueue(state, finalStatus) {
  return state.index + 1 < state.queue.length
    ? {...state, index: state.index + 1, positionSec: 0}
    : {...state, status: finalStatus, isActive: false};
}

function reduceActiveQueue(state, event) {
  const isPaused = state.status === 'paused';
  switch (event.type) {
    case 'pauseRequested':
      return {...state, status: 'paused'};
    case 'resumeRequested':
      return isPaused ? {...state, status: 'loading'} : state;
    case 'nextRequested':
      return advanceQueue(state, 'ended');
    case 'seekRequested': {
      const {durationSec} = state.queue[state.index];
      const positionSec = Math.max(0, Math.min(event.positionSec, durationSec));
      return {...state, positionSec};
    }
    case 'playbackStarted':
      return isPaused ? state : {...state, status: 'playing'};
    case 'positionChanged':
      return event.index === state.index
        ? {...state, positionSec: event.positionSec}
        : state;
    case 'trackChanged':
      return event.index > state.index
        ? {...state, index: event.index, positionSec: 0}
        : state;
    case 'queueEnded':
      return {...state, status: 'ended', isActive: false};
    case 'trackFailed': {
      if (event.index !== state.index) {
        return state;
      }
      const status = isPaused ? 'paused' : 'error';
      const errorCount = state.errorCount + 1;
      return advanceQueue({...state, status, errorCount}, 'error');
    }
    case 'playerFailed':
      return {
        ...state,
        status: 'error',
        isActive: false,
        errorCount: state.errorCount + 1,
      };
    default:
      throw new Error(`Unknown playback event type: ${event.type}`);
  }
}

/** The queue rules. Events from the player carry the `queueId` that they belong to. */
export function reducePlayback(state, event) {
  const resetState = {
    ...INITIAL_PLAYBACK_STATE,
    queueId: state.queueId + 1,
    errorCount: state.errorCount,
  };
  if (event.type === 'queueRequested') {
    const {sectionId, queue, start} = event;
    return {
      ...resetState,
      sectionId,
      queue,
      ...start,
      status: 'loading',
      isActive: true,
    };
  }
  if (event.type === 'stopRequested') {
    return state.status === 'idle' ? state : resetState;
  }
  const isStale =
    event.queueId !== undefined && event.queueId !== state.queueId;
  return state.isActive && !isStale ? reduceActiveQueue(state, event) : state;
}

/** Returns the index of the paragraph being spoken in the current track. */
export function getSpokenParagraphIndex({queue, index, positionSec}) {
  const {paragraphStartsSec} = queue[index];
  const startedCount = paragraphStartsSec.filter(
    (startSec) => startSec <= positionSec,
  ).length;
  return Math.max(startedCount - 1, 0);
}
