import { dismissQuestion } from '../components/kit';

/** The browser's Back or a link can change the screen under a question, which is then moot. */
export const SCREEN_LISTENERS = { focus: dismissQuestion };
