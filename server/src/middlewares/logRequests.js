/** Logs the route pattern and never the URL, which carries positions and tokens. */
export function logRequests(req, res, next) {
  const startTime = performance.now();
  res.on('finish', () => {
    const fields = {
      method: req.method,
      route: req.route?.path ?? null,
      status: res.statusCode,
      durationMs: Math.round(performance.now() - startTime),
    };
    req.context.logger.info(fields, 'Request completed');
  });
  next();
}
