// All that the code screen can do without. A browser fetches it as one file, after that screen. It
// has to be one, because Metro loads up front whatever two such files share.
export { createReaderStore } from '@/store/reader/readerStore';
export * as screens from './screens/followed';
