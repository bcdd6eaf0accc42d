/** Each with its vibration: milliseconds on, off, on… The files come from scripts/drawAssets.ts. */
export const SOUNDS = {
  punch: { file: require('../../../assets/sounds/punch.wav'), buzz: [400] },
  refusal: { file: require('../../../assets/sounds/refusal.wav'), buzz: [120, 120, 120] },
  attention: { file: require('../../../assets/sounds/attention.wav'), buzz: [400, 500, 400] },
  finish: { file: require('../../../assets/sounds/finish.wav'), buzz: [400, 500, 400, 500, 800] },
};

export type Sound = keyof typeof SOUNDS;
