import fc from 'fast-check';

fc.configureGlobal({ seed: 8, numRuns: 300 });
