export { browserShelf as shelf } from './browserShelf';
