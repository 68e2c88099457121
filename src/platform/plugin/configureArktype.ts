// A plug-in view validates one session as it opens, so it skips compiling validators, which takes
// about half of arktype's start-up time on Hermes. This must be imported before arktype.
import { configure } from 'arktype/config';

configure({ jitless: true });
