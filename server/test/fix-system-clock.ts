// Preloaded into a child process, so that a production entry runs at the test's time.
import { systemClock } from '../src/clock.js';

systemClock.now = () => new Date(process.env.TEST_TIME);
