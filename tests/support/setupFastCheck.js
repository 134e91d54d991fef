const fc = require('fast-check');

fc.configureGlobal({
  seed: Number(process.env.FAST_CHECK_SEED ?? 1),
  numRuns: Number(process.env.FAST_CHECK_RUNS ?? 200),
});
