// Built once before the test workers start, so that they do not race to do it.
export { buildEngine as setup } from '../../scripts/build/engine.ts';
