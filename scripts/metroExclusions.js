const path = require('node:path');

const EXCLUDED_DIRECTORIES = [
  'dev/dist',
  'dist',
  'playwright-report',
  'screenshots',
  'server',
  'test-results',
];

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Matches the top-level directories that Metro must not crawl or watch. */
const excludedPathPatterns = EXCLUDED_DIRECTORIES.map(name => {
  const directoryPrefix = path.resolve(__dirname, '..', name) + path.sep;
  return new RegExp(`^${escapeRegExp(directoryPrefix)}`);
});

module.exports = { excludedPathPatterns };
