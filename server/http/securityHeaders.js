import helmet from 'helmet';

const SELF = "'self'";
const ON_DEVICE = ['blob:', 'data:'];

/** A hook that sets the security headers. Pages may send crash reports to the DSN's host. */
export function securityHeaders(sentryDsn) {
  const crashReports = sentryDsn ? [new URL(sentryDsn).origin] : [];
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // Helmet's own would upgrade requests to HTTPS, which breaks a trial on an office network.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web and the printed page write their styles inline.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, ...ON_DEVICE],
        connectSrc: [SELF, ...ON_DEVICE, ...crashReports],
        // The HEIC decoder starts its worker from a blob.
        workerSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    // A government's other sites may share the domain.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // Browsers refuse these two over plain HTTP, with an error on every page.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, done);
}
