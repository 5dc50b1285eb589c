// What the app may import: types and pure rules. Nothing here pulls in a codec or a kernel.
export * from './dsp/level';
export * from './model/analysis';
export * from './model/controls';
export * from './model/engine';
export * from './model/errors';
export * from './model/export';
export * from './model/presets';
export * from './model/render';
export * from './model/source';
export * from './model/waveform';
export * from './model/wording';
