export function attachContext(context) {
  return (req, res, next) => {
    req.context = context;
    // The app corrects the phone's clock by this header, so it has to come from the clock part.
    res.set('Date', context.clock.now().toUTCString());
    next();
  };
}
