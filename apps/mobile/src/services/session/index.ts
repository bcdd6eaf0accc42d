import { deviceDocuments } from '../documents';
import { createSession } from './createSession';
import { vault } from './vault';

export const session = createSession(vault, deviceDocuments);
