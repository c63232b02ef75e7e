export { drawGround } from './ground.skia';
export { LiveRing } from './LiveRing.skia';
export { drawRing } from './RingArt.skia';
