export { default as BottomPanel } from './bottom-panel';
