import helmet from 'helmet';

const PAYPAL_SOURCES = ['https://*.paypal.com', 'https://*.paypalobjects.com'];

export function setPaymentPageHeaders(_req, res, next) {
  // With an opener policy, a browser cuts the payment window off from the app that opened it.
  res.removeHeader('Cross-Origin-Opener-Policy');
  res.set('Cache-Control', 'no-store');
  next();
}

export const allowPayPalContent = helmet.contentSecurityPolicy({
  directives: {
    scriptSrc: ["'self'", ...PAYPAL_SOURCES],
    connectSrc: PAYPAL_SOURCES,
    frameSrc: PAYPAL_SOURCES,
    imgSrc: ["'self'", 'data:', ...PAYPAL_SOURCES],
    upgradeInsecureRequests: null,
  },
});
