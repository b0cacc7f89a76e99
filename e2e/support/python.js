const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { ROOT_DIRECTORY, SERVER_ENVIRONMENT } = require('./environment');

const QUERY_SCRIPT = `
import json, sys
import psycopg
from psycopg.rows import dict_row

database_url, query, *parameters = sys.argv[1:]
with psycopg.connect(database_url, row_factory=dict_row) as connection:
    print(json.dumps(connection.execute(query, parameters).fetchall(), default=str))
`;

function runPython(...pythonArguments) {
  return execFileSync('poetry', ['run', 'python', ...pythonArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    encoding: 'utf8',
  });
}

/** Returns the rows of `query`, whose `%s` placeholders take `parameters`. */
function queryDatabase(query, ...parameters) {
  return JSON.parse(
    runPython(
      '-c',
      QUERY_SCRIPT,
      SERVER_ENVIRONMENT.DATABASE_URL,
      query,
      ...parameters
    )
  );
}

function extractZipFile(archivePath, outputDirectory) {
  runPython('-m', 'zipfile', '--extract', archivePath, outputDirectory);
}

module.exports = { extractZipFile, queryDatabase };
