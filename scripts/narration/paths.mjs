// Paths are relative to the project root, the working directory of npm scripts and Jest.
export const AUDIO_DIRECTORY = 'assets/audio';
export const CONTENT_DIRECTORY = 'data/content';
export const SCRIPT_DIRECTORY = 'scripts/narration';
export const CACHE_DIRECTORY = 'node_modules/.cache/narration';

export const MANIFEST_PATH = `${CONTENT_DIRECTORY}/audio.json`;
export const ASSET_MODULE_PATH = `${CONTENT_DIRECTORY}/audioAssets.js`;
export const INPUT_HASHES_PATH = `${SCRIPT_DIRECTORY}/inputHashes.json`;
export const RECORDINGS_PATH = `${SCRIPT_DIRECTORY}/recordings.json`;

export const GCIN_VOICE_DIRECTORY = '/usr/share/gcin-voice/ogg';
