/**
 * Matches a request against a route such as 'GET /products/:productId', and
 * returns the path parameters, or null.
 */
function matchRoute(route, method, path) {
  const pattern = route.replace(/:(\w+)/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(`${method} ${path}`);
  return match && { ...match.groups };
}

module.exports = { matchRoute };
